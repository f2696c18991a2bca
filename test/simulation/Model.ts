import assert from 'node:assert/strict';
import type { Menu } from '@child-meal-menu/contracts/menu';
import type { SentRequest } from './SerialNetwork';

/** Times are event counts, so the model depends on no clock and on no number that the app assigns. */
interface Attempt {
  menu: Menu;
  phoneName: string;
  startTime: number;
  /** When its Send first reached the server. An attempt made on a phone has none. */
  arrivalTime?: number;
}

export interface Answer {
  attempt: Attempt;
  foodIds: string[];
  deviceName: string;
  deviceId: string;
  isDelivered: boolean;
}

interface Command {
  type: 'send' | 'cancel';
  phoneName: string;
  menuId: string;
  isDelivered: boolean;
}

/**
 * The expected state of a family, derived from what its users did and from the order in which
 * requests reached the server. It shares no code with the app or the server.
 */
export class Model {
  activeAttempt: Attempt | null = null;
  tabletId: string | null = null;
  /** The child's latest saved picks. */
  picks: { deviceId: string; menuId: string; foodIds: string[] } | null = null;
  /** Oldest first. */
  readonly answers: Answer[] = [];
  readonly commands: Command[] = [];
  private readonly attemptsByMenuId = new Map<string, Attempt>();
  private time = 0;

  recordAttempt(phoneName: string, menu: Menu) {
    if (this.attemptsByMenuId.has(menu.id)) return;
    this.attemptsByMenuId.set(menu.id, { menu, phoneName, startTime: ++this.time });
  }

  recordCommand(type: Command['type'], phoneName: string, menu: Menu) {
    this.recordAttempt(phoneName, menu);
    this.commands.push({ type, phoneName, menuId: menu.id, isDelivered: false });
  }

  recordAnswer(deviceName: string, deviceId: string, menuId: string, foodIds: string[]) {
    const attempt = this.attemptsByMenuId.get(menuId);
    const isRepeat = this.answers.some(
      (answer) => answer.attempt === attempt && answer.deviceId === deviceId,
    );
    assert(!isRepeat, `${deviceName} showed a menu again after it was answered`);
    this.answers.push({ attempt, foodIds, deviceName, deviceId, isDelivered: false });
  }

  /** Applies a write that the server has acknowledged. */
  recordArrival({ deviceName, method, path, body }: SentRequest) {
    const [, resource, id, action] = path.split('/');
    if (resource === 'pair') this.tabletId = JSON.parse(body).deviceId;
    else if (resource === 'devices' && id === this.tabletId) this.tabletId = null;
    else if (action === 'choice') this.applyChoice(id);
    else if (action === 'cancel') this.applyCancel(deviceName, id);
    else if (resource === 'menus' && method === 'PUT') this.applySend(deviceName, id);
  }

  /**
   * Returns, by mealId, the answers that the Plate on phoneName may hold: the last one from the
   * tablet or the last one on that phone, whichever attempt is later. If the phone's attempt
   * started while the tablet's was on its way to the server, both are right.
   */
  getLatestAnswers(phoneName: string) {
    const answersByMealId = new Map<string, Answer[]>();
    for (const mealId of new Set(this.answers.map(({ attempt }) => attempt.menu.mealId))) {
      const answers = this.answers.filter(({ attempt }) => attempt.menu.mealId === mealId);
      const candidates = [
        answers.findLast((answer) => answer.isDelivered),
        answers.findLast((answer) => answer.deviceName === phoneName),
      ].filter((answer) => answer !== undefined);
      const lastStartTime = Math.max(...candidates.map(({ attempt }) => attempt.startTime));
      const latestAnswers = candidates.filter(
        ({ attempt }) => (attempt.arrivalTime ?? attempt.startTime) >= lastStartTime,
      );
      if (latestAnswers.length > 0) answersByMealId.set(mealId, latestAnswers);
    }
    return answersByMealId;
  }

  private applySend(phoneName: string, menuId: string) {
    const attempt = this.attemptsByMenuId.get(menuId);
    const isLatest = this.markDelivered('send', phoneName, menuId);
    if (attempt.arrivalTime !== undefined) return;
    attempt.arrivalTime = ++this.time;
    if (isLatest) this.activeAttempt = attempt;
  }

  private applyCancel(phoneName: string, menuId: string) {
    const attempt = this.attemptsByMenuId.get(menuId);
    this.markDelivered('cancel', phoneName, menuId);
    const wouldReplaceActive =
      attempt.arrivalTime === undefined &&
      this.activeAttempt?.phoneName === phoneName &&
      this.activeAttempt.startTime < attempt.startTime;
    if (attempt === this.activeAttempt || wouldReplaceActive) this.activeAttempt = null;
  }

  private applyChoice(menuId: string) {
    const attempt = this.attemptsByMenuId.get(menuId);
    const answer = this.answers.find(
      (candidate) => candidate.attempt === attempt && candidate.deviceId === this.tabletId,
    );
    assert(answer, 'The server accepted a Choice that was not made on the paired tablet');
    answer.isDelivered = true;
    if (attempt === this.activeAttempt) this.activeAttempt = null;
  }

  /** Returns false if a later command of phoneName has arrived before this one. */
  private markDelivered(type: Command['type'], phoneName: string, menuId: string) {
    const commands = this.commands.filter((command) => command.phoneName === phoneName);
    const match = commands.findLast(
      (command) => command.type === type && command.menuId === menuId,
    );
    if (match) match.isDelivered = true;
    return match === commands.findLast((command) => command.isDelivered);
  }
}
