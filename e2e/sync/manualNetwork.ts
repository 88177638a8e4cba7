import {setImmediate as flushMicrotasks} from 'node:timers/promises';

import axios, {type AxiosAdapter, AxiosError} from 'axios';

type Outcome = 'deliver' | 'drop';

const sendRequest = axios.getAdapter('http');

/**
 * Holds each request, and then its response, until the test releases it. The
 * seed therefore decides the order of events, and the server's speed does not.
 */
export class ManualNetwork {
  private readonly heldMessages: ((outcome: Outcome) => void)[] = [];
  private serverCall: Promise<unknown> = Promise.resolve();

  readonly adapter: AxiosAdapter = async config => {
    await this.holdMessage();
    const response = sendRequest(config);
    this.serverCall = Promise.allSettled([response]);
    await this.serverCall;
    await this.holdMessage();
    return response;
  };

  /** Releases the held message at `index`, modulo their count. */
  async releaseMessage(index: number, outcome: Outcome) {
    const {heldMessages} = this;
    const [release] = heldMessages.splice(index % heldMessages.length, 1);
    release?.(outcome);
    await flushMicrotasks();
    await this.serverCall;
    await flushMicrotasks();
  }

  /** Delivers all messages, newest first, so that the oldest response arrives stale. */
  async deliverAllMessages() {
    await flushMicrotasks();
    while (this.heldMessages.length > 0) {
      await this.releaseMessage(this.heldMessages.length - 1, 'deliver');
    }
  }

  async dropAllMessages() {
    this.heldMessages.splice(0).forEach(release => release('drop'));
    await flushMicrotasks();
  }

  private async holdMessage() {
    const outcome = await new Promise<Outcome>(release =>
      this.heldMessages.push(release),
    );
    if (outcome === 'drop') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
  }
}
