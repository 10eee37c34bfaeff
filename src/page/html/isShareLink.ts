const SHARE_ENDPOINT =
  /facebook\.com\/(?:share|dialog\/)|(?:twitter|\bx)\.com\/(?:intent|share)|linkedin\.com\/share|pinterest\.com\/pin\/create|reddit\.com\/submit|(?:\bt|telegram)\.me\/share|whatsapp\.com\/send|\bwa\.me\/\?/;

/** Whether `href` posts the page to a social network, which needs a login and scripts. */
export function isShareLink(href: string | undefined): boolean {
  return href !== undefined && SHARE_ENDPOINT.test(href);
}
