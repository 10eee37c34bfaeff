function formatCount(count: number): string {
  return count.toLocaleString('en');
}

function formatBookmarkCount(count: number): string {
  return count === 1 ? '1 bookmark' : `${formatCount(count)} bookmarks`;
}

/** Text that only the phone shows. */
export const phone = {
  formatCount,
  describePageAction: (action: string, title: string): string =>
    `${action}: ${title}`,
  openFailed: "Couldn't open your browser.",
  deleteNotSaved: "Deleted, but the change isn't saved yet.",
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  drawer: { open: 'Open menu', close: 'Close menu' },
  search: {
    clear: 'Clear search',
    noResultsTitle: 'No matches',
    describeNoResults: (query: string): string =>
      `Nothing matches “${query}”. Try another word.`,
  },
  bookmarks: {
    search: 'Search bookmarks',
    emptyTitle: 'Keep your sites close',
    favorites: 'Favourites',
    others: 'Other bookmarks',
    all: 'All bookmarks',
    onWatchFace: 'On watch face',
    editHint: 'Edits the bookmark',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moveToTop: 'Move to top',
    moveToBottom: 'Move to bottom',
    describeMove: (position: number, count: number): string =>
      `Moved to ${formatCount(position)} of ${formatCount(count)}`,
  },
  editor: {
    newTitle: 'New bookmark',
    editTitle: 'Edit bookmark',
    title: 'Title',
    address: 'Address',
    addressPlaceholder: 'example.org',
    save: 'Save',
    open: 'Open in browser',
    titleRequired: 'Enter a title.',
    describeTitleLimit: (maxLength: number): string =>
      `Only the first ${maxLength} characters are kept.`,
    addressRequired: 'Enter an address.',
    notAnAddress: 'Enter a web address, such as example.org.',
  },
  discardDialog: {
    title: 'Discard changes?',
    message: "Your changes to this bookmark haven't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  history: {
    search: 'Search history',
    emptyMessage: 'Pages you open on your watch appear here.',
    disabledMessage: "History is off, so new visits aren't saved.",
    enable: 'Turn on history',
    openHint: 'Opens the page in your browser',
    saveAsBookmark: 'Save as bookmark',
    bookmarked: 'Bookmarked',
    clearTitle: 'Clear all history?',
    clearMessage:
      "This removes every visit from this phone and your synced devices. It can't be undone. Bookmarks stay.",
  },
  settings: {
    watchSection: 'On your watch',
    readingSection: 'Pages on your watch',
    dataSection: 'Your data',
    noFavorite: 'No favourite yet, so it opens the app.',
    imagesDetail: 'Turn off to load pages faster',
    importDetail: 'From Chrome, Safari or Firefox',
    exportDetail: 'To a file that any browser reads',
  },
  providers: {
    everyWatch: 'Work on every watch',
    needJavaScript: 'Need JavaScript',
    javaScriptNote:
      'These may not work on Wear OS watches, which show pages without running scripts.',
  },
  sync: {
    describeStatus: (title: string): string => `Sync status: ${title}`,
    describeOffline: (count: number): string =>
      count === 0
        ? 'Offline. Changes will sync later.'
        : `Offline. ${formatCount(count)} ${count === 1 ? 'change' : 'changes'} will sync later.`,
    failed: "Couldn't sync. Your changes are kept.",
  },
  account: {
    signedOutNote:
      'Sign in with the same account on your watch, under Settings. What you have saved here is added to the account.',
    unavailableNote:
      "This copy of Porthole has no sync service, so there's no account to sign in to.",
    createNote:
      'An account syncs your bookmarks, history and settings. Whoever runs the sync service can read them.',
    signedIn: 'Signed in',
    signedOut: 'Signed out',
    accountCreated: 'Account created',
    resetMessage:
      "Enter your account's email, and we'll send a link to choose a new password.",
    resetSentTitle: 'Check your email',
    backToSignIn: 'Back to sign in',
    deletePasswordHint: "Enter your password to confirm it's you.",
  },
  import: {
    title: 'Import bookmarks',
    introTitle: 'Bring your bookmarks',
    introMessage:
      'Export them from your browser as an HTML file, then choose that file here.',
    chooseFile: 'Choose file',
    chooseAnotherFile: 'Choose another file',
    viewBookmarks: 'View bookmarks',
    helpTitle: 'Where to export',
    help: [
      {
        browser: 'Chrome',
        steps: 'Bookmark manager › More › Export bookmarks',
      },
      {
        browser: 'Safari',
        steps: 'File › Export, then unzip the file if needed',
      },
      {
        browser: 'Firefox',
        steps:
          'Manage bookmarks › Import and Backup › Export Bookmarks to HTML',
      },
      { browser: 'Edge', steps: 'Favourites › More › Export favourites' },
      { browser: 'Pocket', steps: 'Use the HTML file of your export' },
    ],
    importing: 'Importing…',
    describeProgress: (percent: number): string => `${percent}%`,
    describeImported: (count: number): string =>
      count === 0
        ? 'Nothing new to add'
        : `${formatBookmarkCount(count)} added`,
    savedAfterRetry: 'Bookmarks imported',
    added: 'Added',
    alreadySaved: 'Already saved',
    skipped: 'Skipped',
    skippedDetail: 'Not web addresses',
    unchanged: 'Nothing was changed.',
    problems: {
      tooLarge: {
        title: 'That file is too large',
        message: 'The limit is 20 MB.',
      },
      tooManyBookmarks: {
        title: 'Too many bookmarks',
        message: 'A file can hold up to 10,000 bookmarks.',
      },
      emptyFile: {
        title: 'That file is empty',
        message: 'Export your bookmarks again.',
      },
      zipArchive: {
        title: "That's a ZIP archive",
        message: 'Unzip it first, then choose the HTML file inside.',
      },
      notBookmarkFile: {
        title: "That isn't a bookmarks file",
        message: 'Choose the HTML file that your browser exports.',
      },
      noBookmarks: {
        title: 'No bookmarks found',
        message: 'That file has no web addresses in it.',
      },
      unreadable: {
        title: "Couldn't read that file",
        message: "If it's in cloud storage, download it and try again.",
      },
    },
    writeFailed: {
      title: 'Not saved yet',
      message:
        "The bookmarks were read, but this phone couldn't store them. Free some space, then tap Retry.",
    },
  },
  export: {
    title: 'Export bookmarks',
    describeExported: (count: number): string =>
      `${formatBookmarkCount(count)} exported`,
    noBookmarks: 'There are no bookmarks to export.',
    failed: "Couldn't save the file. Try another place.",
  },
  privacy: {
    title: 'Privacy',
    summaryTitle: 'No ads, no analytics',
    summary:
      'Without an account, your bookmarks, history and settings stay on the device where you made them.',
    topics: {
      device: {
        title: 'On your devices',
        text: "Porthole stores your bookmarks, your latest 1,000 visits, your settings and site icons. They're left out of system backups. Cookies on the watch are erased when you close the browser.",
      },
      account: {
        title: 'In your account',
        text: "If you sign in, your bookmarks, history and settings are also stored in Google's Firebase, along with your email. Porthole never stores your password.",
      },
      access: {
        title: 'Who can read synced data',
        text: "Other users can't. But it isn't end-to-end encrypted, so the owner of the Firebase project behind this app can read it, history included. Google hosts it.",
      },
      requests: {
        title: 'What websites see',
        text: 'The sites you open and your search provider see your requests and IP address. Your watch and phone also ask the sites in your lists for their icons, without cookies.',
      },
      deletion: {
        title: 'Deleting your data',
        text: 'Deleting a bookmark or visit erases its address and title. Signing out removes your data from that device. Deleting your account removes your email and all your synced bookmarks, history and settings.',
      },
    },
  },
};
