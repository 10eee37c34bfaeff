import { act } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';

/**
 * Stands in for react-native-webview on Android. A navigation stays pending
 * until the test ends it. The events and their order follow the library's
 * RNCWebViewClient.java and Chromium's AwWebContentsObserver.java.
 */
export class FakeWebView {
  props = null;
  mountCount = 0;
  injectedScripts = [];
  /** The request in progress, and the history entry that it will occupy. */
  pendingNavigation = null;
  private entries = [];
  private entryIndex = -1;
  private progress = 1;
  private title = '';

  Component = props => <ViewBinding view={this} {...props} />;

  get currentUrl() {
    return this.entries[this.entryIndex] ?? null;
  }

  /** Returns whether the app allowed the navigation. */
  async tapLink(url) {
    const isAllowed = await this.askPermission(url);
    if (isAllowed) {
      this.startNewEntry(url);
      await this.emitProgress(0.1);
    }
    return isAllowed;
  }

  /** The library allows a navigation that the app does not answer in 250 ms. */
  async tapLinkWhileAppIsBusy(url) {
    this.startNewEntry(url);
    await this.askPermission(url);
    await this.emitProgress(0.1);
  }

  async redirect(url) {
    await this.askPermission(url);
    this.pendingNavigation.url = url;
  }

  /** A form POST, for which Android does not ask the app. */
  async submitForm(url) {
    this.startNewEntry(url);
    await this.emitProgress(0.1);
  }

  async finishLoad(details = {}) {
    await this.commitDocument();
    await this.finishDocument(details.title);
    await this.postDetails(details);
  }

  async commitDocument() {
    await this.emitProgress(0.3);
    await this.commitEntry();
  }

  async finishDocument(title = '') {
    this.title = title;
    await this.emitProgress(1);
    await this.emit('onLoad', { url: this.currentUrl });
  }

  async pushState(url) {
    this.startNewEntry(url);
    await this.commitEntry();
  }

  async replaceState(url) {
    this.entries[this.entryIndex] = url;
    await this.emit('onLoadStart', { url });
  }

  /** A network error, which leaves an error page in the history. */
  async failLoad(code) {
    const { url } = this.pendingNavigation;
    await this.emit('onLoad', { url });
    await this.emit('onError', { url, code, description: 'net::ERR_FAILED' });
    await this.commitEntry();
    await this.emitProgress(1);
  }

  async rejectCertificate(eventName: 'onError' | 'onLoadSubResourceError') {
    const { url } = this.pendingNavigation;
    if (eventName === 'onError') {
      await this.emit('onLoad', { url });
    }
    const description = 'SSL error: The certificate has expired';
    await this.emit(eventName, { url, code: 1, description });
    await this.abortLoad();
  }

  /** Ends the request without a document, as a download does. */
  async abortLoad() {
    this.pendingNavigation = null;
    await this.emitProgress(1);
  }

  postDetails(details = {}) {
    const defaults = { title: 'Untitled', iconUrls: [], hasArticle: false };
    return this.answerScript('pageDetails', { ...defaults, ...details });
  }

  /** Posts as the last injected script of this message type would. */
  answerScript(type, fields) {
    const script = this.injectedScripts.findLast(text => text.includes(type));
    const token = script.match(/token: "(.+)"/)[1];
    const data = JSON.stringify({ type, token, ...fields });
    return this.emit('onMessage', { data });
  }

  emit(eventName, fields = {}) {
    const nativeEvent = {
      title: this.title,
      loading: this.progress < 1,
      canGoBack: this.entryIndex > 0,
      canGoForward: this.entryIndex < this.entries.length - 1,
      ...fields,
    };
    const event = { nativeEvent, preventDefault() {} };
    return act(async () => this.props[eventName]?.(event));
  }

  emitProgress(progress) {
    this.progress = progress;
    return this.emit('onLoadProgress', { progress });
  }

  commands = {
    goBack: () => this.startTraversal(-1),
    goForward: () => this.startTraversal(1),
    reload: () => this.startTraversal(0),
    stopLoading: () => (this.pendingNavigation = null),
    injectJavaScript: script => this.injectedScripts.push(script),
  };

  mountView() {
    this.mountCount++;
    this.entries = [];
    this.entryIndex = -1;
  }

  loadSource(url) {
    if (url !== this.currentUrl) {
      this.startNewEntry(url);
    }
  }

  private askPermission(url) {
    return act(async () => this.props.onShouldStartLoadWithRequest({ url }));
  }

  private startNewEntry(url) {
    this.pendingNavigation = { url, index: this.entryIndex + 1, isNew: true };
  }

  private startTraversal(offset) {
    const index = this.entryIndex + offset;
    this.pendingNavigation = { url: this.entries[index], index, isNew: false };
  }

  private commitEntry() {
    const { url, index, isNew } = this.pendingNavigation;
    this.pendingNavigation = null;
    if (isNew) {
      this.entries.length = index;
    }
    this.entries[index] = url;
    this.entryIndex = index;
    return this.emit('onLoadStart', { url });
  }
}

function ViewBinding({ view, ref, ...props }) {
  view.props = props;
  const { uri, body } = props.source;
  useImperativeHandle(ref, () => view.commands, [view]);
  useEffect(() => view.mountView(), [view]);
  useEffect(() => view.loadSource(uri), [view, uri, body]);
  return null;
}
