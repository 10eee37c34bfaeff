import { account } from './en/account';
import { browser } from './en/browser';
import { common } from './en/common';
import { keyboard } from './en/keyboard';
import { phone } from './en/phone';
import { watch } from './en/watch';

/** Every text that users see, grouped by feature. */
export const strings = { account, browser, common, keyboard, phone, watch };
