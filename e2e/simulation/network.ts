import assert from 'node:assert/strict';
import { DEVICE_ID_HEADER, endpoints, SERVER_TIME_HEADER } from '@ministry-records/core';
import { AxiosError } from 'axios';
import type { Church } from './church';
import type { Dice } from './dice';
import type { Ledger } from './ledger';
import type { Send, WireReply, WireRequest } from './wire';

const PORTAL_PAGE: WireReply = { status: 200, headers: {}, data: '<html>Join our Wi-Fi</html>' };
const PROXY_ERROR: WireReply = { status: 502, headers: {}, data: '<html>Bad gateway</html>' };

export type Step = () => unknown;

interface NetworkOptions {
  church: Church;
  dice: Dice;
  ledger: Ledger;
}

/** Holds every request and reply until the schedule lets it move, and mistreats some. */
export class Network {
  readonly inFlight: Step[] = [];
  /** Requests that their senders gave up on, and second copies of answered ones. */
  readonly stragglers: Step[] = [];
  faultRate = 0;
  private readonly sendingOrder = new Map<WireRequest, number>();
  /** By device, the last-sent of the refreshes that have arrived. */
  private readonly newestRefresh = new Map<string | undefined, WireRequest>();

  constructor(private readonly options: NetworkOptions) {}

  sender(hasSignal: () => boolean): Send {
    return (request) =>
      new Promise((resolve, reject) => {
        this.sendingOrder.set(request, this.sendingOrder.size);
        const fail = (code: string) => reject(new AxiosError('No answer', code));
        this.inFlight.push(async () => {
          const reply = hasSignal() ? await this.carry(request) : undefined;
          const code = hasSignal() ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK;
          this.inFlight.push(() => (reply ? resolve(reply) : fail(code)));
        });
      });
  }

  private async carry(request: WireRequest): Promise<WireReply | undefined> {
    const { dice, ledger } = this.options;
    if (!dice.chance(this.faultRate)) return this.arrive(request);
    const straggle = () => void this.stragglers.push(() => this.arrive(request));
    const faults = {
      'dropped request': () => undefined,
      'dropped reply': () => this.arrive(request).then(() => undefined),
      'late request': straggle,
      'late duplicate': () => (straggle(), this.arrive(request)),
      'Wi-Fi login page': () => PORTAL_PAGE,
      'proxy error after commit': () => this.arrive(request).then(() => PROXY_ERROR),
      'server error': () => this.ownError(500, 'server_error'),
      'rate limit': () => this.ownError(429, 'too_many_requests'),
    };
    const [fault, happen] = dice.pick(Object.entries(faults));
    ledger.note(fault, `${request.method} ${request.url}`);
    return happen();
  }

  private ownError(status: number, code: string): WireReply {
    const headers = { [SERVER_TIME_HEADER]: new Date(this.options.church.clock.now).toISOString() };
    return { status, headers, data: JSON.stringify({ code, message: code }) };
  }

  private async arrive(request: WireRequest): Promise<WireReply | undefined> {
    if (request.url === endpoints.refresh.path) return this.refresh(request);
    const reply = await this.options.church.send(request);
    if (request.url === endpoints.putRecords.path) this.options.ledger.arrived(request, reply);
    else
      assert(
        request.method === 'GET' || request.url === endpoints.signOut.path,
        `Sent by itself: ${request.url}`,
      );
    return reply;
  }

  // A token that arrives after its successor looks stolen, and the server is right to end the
  // sign-in. So a refresh that has been overtaken by one with another token is dropped.
  private async refresh(request: WireRequest): Promise<WireReply | undefined> {
    const device = request.headers[DEVICE_ID_HEADER];
    const newest = this.newestRefresh.get(device) ?? request;
    const orderOf = (sent: WireRequest) => this.sendingOrder.get(sent) ?? 0;
    if (orderOf(request) >= orderOf(newest)) this.newestRefresh.set(device, request);
    else if (request.payload !== newest.payload) return undefined;
    const reply = await this.options.church.send(request);
    this.options.ledger.note('refresh', `${device} ${reply.status}`);
    return reply;
  }
}
