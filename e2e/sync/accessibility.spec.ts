import { MIN_TOUCH_SIZE } from '../../src/styles/sizes';
import { expect, test, type Device } from '../support/fixtures';
import { findControlDefects } from './findControlDefects';
import {
  TOUR_SEED,
  tourPhone,
  tourWatch,
  type ScreenVisitor,
} from './screenTours';

test.use({ watchScreen: 'round192', phoneScreen: 'small' });

function createAuditor(device: Device): ScreenVisitor {
  return async screenName => {
    const defects = await device.page.evaluate(
      findControlDefects,
      MIN_TOUCH_SIZE,
    );
    expect.soft(defects, screenName).toEqual([]);
  };
}

test('every watch control has a role, a label and a 48 dp target', async ({
  openWatch,
}) => {
  test.slow();
  const watch = await openWatch(TOUR_SEED);
  await tourWatch(watch, createAuditor(watch));
});

test('every phone control has a role, a label and a 48 dp target', async ({
  openPhone,
}) => {
  test.slow();
  const phone = await openPhone(TOUR_SEED);
  await tourPhone(phone, createAuditor(phone));
});
