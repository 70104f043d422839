import type { Clock } from '../device/ports';
import type { UploadProgress } from './delivery';

/** After this long without progress, Retry may start a try over. */
const STALL_TIME = 20_000;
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
    this.cancelStallTimer = this.clock.after(STALL_TIME, () =>
      this.show({ ...this.state, isStalled: true }),
    );
  }

  private show(state: TryState): void {
    this.state = state;
    this.onChange();
  }
}
