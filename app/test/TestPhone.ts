import { percentMove } from '../../dev/virtual/drafts';
import { VirtualPhone } from '../../dev/virtual/VirtualPhone';

export { percentMove };

export const START = Date.UTC(2027, 0, 1);
export const ABOVE_110 = { upperLimit: 110 };
export const FIVE_PERCENT_IN_A_MINUTE = percentMove(5, 60);

/** The real monitor and storage, with shorthands for tests. Alarms are checked every 10 s. */
export class TestPhone extends VirtualPhone {
  get ring() {
    return this.outputs.state.ring;
  }

  get notices() {
    return this.outputs.state.notices;
  }

  get ids() {
    return [...this.state.alarms.keys()];
  }

  stateOf(id) {
    return this.alarm(id).state;
  }

  pricesOf(id) {
    return [...this.monitor.seriesOf(id).prices];
  }

  send(type, id) {
    this.monitor.send(id, { type });
  }

  /** Each price stands for 10 s, and so for one check. */
  async feed(...prices) {
    for (const price of prices) await this.hold(price, 10);
  }

  async hold(price, seconds) {
    this.prices.setPrice(price);
    await this.runFor(seconds);
  }

  async downFor(seconds) {
    await this.kill();
    await this.runFor(seconds);
    await this.start();
  }

  /** Runs the next wake at this price, and returns a function for each reply that delivers it. */
  ask(price) {
    this.prices.setPrice(price);
    this.prices.holdsReplies = true;
    this.clock.stepToward(Infinity);
    this.prices.holdsReplies = false;
    return this.prices.held.splice(0).map(({ deliver }) => () => {
      deliver();
      return this.idle();
    });
  }
}

/** A running phone whose alarms, given by id, have had their first check at a price of 100. */
export async function phoneWith(alarms, settings = {}) {
  const phone = new TestPhone(START);
  await phone.start();
  phone.monitor.changeSettings(settings);
  for (const [id, fields] of Object.entries(alarms)) {
    phone.prices.setPrice(100, phone.add(id, fields));
  }
  await phone.runFor(0);
  return phone;
}

const WAYS_INTO = {
  active: () => undefined,
  off: (phone) => phone.send('switchOff', 'a'),
  error: (phone) => phone.feed(0, 0, 0),
  ringing: (phone) => phone.feed(111),
  retraced: (phone) => phone.feed(111, 100),
  snoozed: (phone) => phone.feed(111).then(() => phone.press('snooze', 'a')),
};
export const SITUATIONS = Object.keys(WAYS_INTO);

/** A phone with one alarm, `a`, which rings at 110 and snoozes on retrace. */
export async function phoneIn(situation, settings) {
  const phone = await phoneWith({ a: { ...ABOVE_110, snoozeOnRetrace: true } }, settings);
  await WAYS_INTO[situation](phone);
  return phone;
}
