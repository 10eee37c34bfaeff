// Scripts that run inside the page. They are strings because Hermes does not
// keep the source text of functions, and ES2015 because a watch's WebView is
// rarely updated.
import {
  MAX_HTML_LENGTH,
  MAX_ICON_COUNT,
  MAX_ICON_URL_LENGTH,
  MAX_TITLE_LENGTH,
} from './pageMessages';

/** The longest wait for images and frames after the document is parsed. */
const SUBRESOURCE_TIMEOUT_MS = 2_000;
/** Lets a client-side router set the title after it changes the URL. */
const TITLE_DELAY_MS = 300;
const MIN_ARTICLE_PARAGRAPH_LENGTH = 100;
const MIN_ARTICLE_LENGTH = 500;

/** Posts one `pageDetails` message. The WebView's error page posts nothing. */
export function createPageDetailsScript(token: string): string {
  return `(() => {
    if (!/^https?:$/.test(location.protocol)) return;
    const queryAll = selector => Array.from(document.querySelectorAll(selector));
    const postDetails = () => {
      const articleLength = queryAll('p')
        .map(paragraph => paragraph.textContent.trim().length)
        .filter(length => length >= ${MIN_ARTICLE_PARAGRAPH_LENGTH})
        .reduce((sum, length) => sum + length, 0);
      ReactNativeWebView.postMessage(JSON.stringify({
        type: 'pageDetails',
        token: ${JSON.stringify(token)},
        title: document.title.slice(0, ${MAX_TITLE_LENGTH}),
        iconUrls: queryAll('link[rel~=icon], link[rel~=apple-touch-icon]')
          .map(link => link.href)
          .filter(url => url !== '' && url.length <= ${MAX_ICON_URL_LENGTH})
          .slice(0, ${MAX_ICON_COUNT}),
        hasArticle: articleLength >= ${MIN_ARTICLE_LENGTH},
      }));
    };
    let isScheduled = false;
    const scheduleDetails = () => {
      if (!isScheduled) setTimeout(postDetails, ${TITLE_DELAY_MS});
      isScheduled = true;
    };
    const checkReadyState = () => {
      if (document.readyState === 'complete') scheduleDetails();
      if (document.readyState === 'interactive') {
        setTimeout(scheduleDetails, ${SUBRESOURCE_TIMEOUT_MS});
      }
    };
    document.addEventListener('readystatechange', checkReadyState);
    checkReadyState();
  })();`;
}

/** Posts the current DOM as a `pageHtml` message, without scripts and styles. */
export function createPageHtmlScript(token: string): string {
  return `(() => {
    const inertDocument = document.implementation.createHTMLDocument('');
    const root = inertDocument.importNode(document.documentElement, true);
    const selector = 'script:not([type="application/ld+json"]), style, svg';
    Array.from(root.querySelectorAll(selector)).forEach(node => node.remove());
    ReactNativeWebView.postMessage(JSON.stringify({
      type: 'pageHtml',
      token: ${JSON.stringify(token)},
      html: root.outerHTML.slice(0, ${MAX_HTML_LENGTH}),
    }));
  })();`;
}

/**
 * Scrolls by `distance` dp: the innermost container at the centre of the
 * screen that can move, or else the document.
 */
export function createScrollScript(distance: number): string {
  return `(() => {
    const scale = window.visualViewport ? visualViewport.scale : 1;
    const options = { top: ${distance} / scale, behavior: 'instant' };
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    for (; element; element = element.parentElement) {
      if (!/auto|scroll/.test(getComputedStyle(element).overflowY)) continue;
      const previousScrollTop = element.scrollTop;
      element.scrollBy(options);
      if (element.scrollTop !== previousScrollTop) return;
    }
    scrollBy(options);
  })();`;
}

export interface PageStyle {
  isScreenRound: boolean;
  imagesEnabled: boolean;
}

/**
 * Keeps text clear of a round screen's edge, and hides images on request. It
 * uses the CSSOM, since a content security policy can block `<style>`.
 */
export function createPageStyleScript(style: PageStyle): string {
  return `(() => {
    const applyStyle = () => {
      if (${style.isScreenRound}) {
        const rootStyle = document.documentElement.style;
        rootStyle.setProperty('box-sizing', 'border-box', 'important');
        rootStyle.setProperty('padding', '0 8vw 35vh', 'important');
      }
      if (${!style.imagesEnabled} && document.adoptedStyleSheets) {
        const sheet = new CSSStyleSheet();
        sheet.insertRule('img { display: none !important }');
        sheet.hidesImages = true;
        const otherSheets = document.adoptedStyleSheets.filter(other => !other.hidesImages);
        document.adoptedStyleSheets = [...otherSheets, sheet];
      }
    };
    if (document.documentElement) applyStyle();
    else document.addEventListener('DOMContentLoaded', applyStyle);
  })();`;
}
