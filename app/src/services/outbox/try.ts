import { Emitter } from '../../utils/emitter';
import { SerialQueue } from '../../utils/serial-queue';
import type { Clock } from '../device/ports';
import type { UploadProgress } from './delivery';

/** After this long without progress a try has stalled. The user is told so, and Retry starts it over. */
const STALL_TIME = 25_000;
/** Smaller steps of an upload are not reported. */
const PROGRESS_STEP = 0.01;

/** A try either uploads an item's photos or submits it. */
export type Stage = 'upload' | 'submit';

export interface TryState {
  /** Null while no photo is being uploaded. */
  upload: UploadProgress | null;
  isStalled: boolean;
}

/** One try at sending an item, while it is under way. */
export class Try {
  state: TryState = { upload: null, isStalled: false };
  /** An outage has ended or the connection has changed since it began, so its failure says nothing about the next try. */
  hasOutlivedOutage = false;
  readonly stalled = new Emitter();

  private readonly controller = new AbortController();
  private cancelStallTimer = () => {};

  constructor(
    readonly stage: Stage,
    private readonly clock: Clock,
    private readonly onChange: () => void,
  ) {
    this.watchForStall();
  }

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  abort(): void {
    this.controller.abort();
  }

  readonly noteProgress = (upload: UploadProgress): void => {
    this.watchForStall();
    const { upload: shown, isStalled } = this.state;
    const isSmallStep =
      shown?.photo === upload.photo &&
      Math.abs(upload.fraction - shown.fraction) < PROGRESS_STEP;
    if (isStalled || !isSmallStep) this.show({ upload, isStalled: false });
  };

  end(): void {
    this.cancelStallTimer();
  }

  private watchForStall(): void {
    this.cancelStallTimer();
    this.cancelStallTimer = this.clock.after(STALL_TIME, () => {
      this.show({ ...this.state, isStalled: true });
      this.stalled.emit();
    });
  }

  private show(state: TryState): void {
    this.state = state;
    this.onChange();
  }
}

/** The tries of everyone's outboxes. They share the phone's link, so they share its limits. */
export class TriesUnderWay {
  /** Tells of each try that ends, which leaves room for another. */
  readonly ended = new Emitter<Try>();
  /** One photo at a time is sent a second time, so that a link that is only slow is not swamped. */
  readonly secondUploads = new SerialQueue();

  private readonly endings = new Map<Try, Promise<void>>();

  count(stage?: Stage): number {
    const all = [...this.endings.keys()];
    return all.filter(one => !stage || one.stage === stage).length;
  }

  add(started: Try, ending: Promise<void>): void {
    this.endings.set(started, ending);
  }

  delete(ended: Try): void {
    this.endings.delete(ended);
    this.ended.emit(ended);
  }

  /** Resolves once these tries have ended, or else all that are under way now. */
  async endOf(tries: Iterable<Try> = this.endings.keys()): Promise<void> {
    await Promise.all([...tries].flatMap(one => this.endings.get(one) ?? []));
  }
}
