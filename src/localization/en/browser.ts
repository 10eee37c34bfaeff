export const browser = {
  pageActions: (host: string): string => `${host}, page actions`,
  editAddress: (host: string): string => `${host}, edit address`,
  notSecure: 'Not secure',
  previous: 'Previous',
  reload: 'Reload',
  next: 'Next',
  readerMode: 'Reader mode',
  preparingReader: 'Finding the article…',
  fullPage: 'Full page',
  goBack: 'Go back',
  sendAgain: 'Resend',
  noArticle: 'No article on this page',
  unsupportedLink: "This link can't open on a watch",
  unsupportedForm: "This form can't be sent from a watch",
  loginTip: { message: 'Logins often fail on a watch.', dismiss: 'Got it' },
  needsJavaScript: 'This page needs JavaScript',
  needsJavaScriptHint: 'Try it on your phone.',
  searchWith: (providerName: string): string => `Search with ${providerName}`,
  truncated: 'The rest of this page is too complex to show.',
  continueTo: (host: string): string => `Continue to ${host}`,
  image: 'Image',
  sections: {
    navigation: 'Menu',
    header: 'Site header',
    footer: 'Site footer',
    sidebar: 'Sidebar',
    search: 'Search',
    sharing: 'Share',
    details: 'Details',
  },
  fieldLabels: {
    text: 'Text',
    checkbox: 'Option',
    radio: 'Option',
    select: 'Choose',
    submit: 'Submit',
  },
  passwordEntered: 'Entered',
  failures: {
    offline: {
      title: "You're offline",
      message: 'Connect to Wi-Fi or bring your phone closer.',
    },
    timeout: {
      title: 'Page took too long.',
      message: 'The site or your connection is slow.',
    },
    unknownHost: {
      title: 'Site not found',
      message: 'Tap the address to check its spelling.',
    },
    certificate: {
      title: 'Page blocked',
      message: "This site's security certificate isn't valid.",
    },
    tooLarge: {
      title: 'Page too large',
      message: 'It is over 5 MB. Try it on your phone.',
    },
    unsupportedContent: {
      title: "Can't show this file",
      message: 'Only pages, text and images open here.',
    },
    emptyPage: {
      title: 'Nothing to show',
      message: 'The site sent an empty page.',
    },
    tooManyRedirects: {
      title: 'Too many redirects',
      message: 'This page keeps sending you elsewhere.',
    },
    formResubmission: {
      title: 'Send form again?',
      message: 'This may repeat an order or a message.',
    },
    rendererExited: {
      title: 'Page stopped',
      message: 'It may be too heavy for this watch.',
    },
    other: {
      title: "Couldn't load page",
      message: 'The connection to the site failed.',
    },
  },
  httpErrors: {
    notFound: 'Page not found',
    refused: 'Request refused',
    serverError: 'Site has a problem',
    message: (status: number): string =>
      `The site answered with error ${status}.`,
  },
};
