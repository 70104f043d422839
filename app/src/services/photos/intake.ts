import { Emitter } from '../../utils/emitter';
import { logProblem } from '../../utils/log';
import { SerialQueue } from '../../utils/serial-queue';
import { releaseImage } from '../device/jpeg';
import { pickPhotos, recoverPickedPhotos } from '../device/photo-picker';
import type { LocalImage } from '../device/ports';
import { failureCode } from '../failure';
import { withPhoto, type ContentChange } from '../outbox/content';
import type { PhotoOrigin, PickedFile } from './picked';
import { preparePhoto, type FileFault } from './prepare';

export interface SkippedFile {
  name: string;
  fault: FileFault | 'too_many' | 'no_consent' | 'not_kept';
}

/** What went wrong with the latest pick. */
export type IntakeProblem =
  | { kind: 'skipped'; skipped: SkippedFile[] }
  | { kind: 'denied'; origin: PhotoOrigin }
  | { kind: 'failed' | 'lost' };

export interface IntakeState {
  /** How many photos are picked and not yet attached. */
  preparing: number;
  problem: IntakeProblem | null;
}

/** Where prepared photos go: into the message, or into its collage. */
export interface PhotoTarget {
  /** How many more it takes. */
  room: number;
  /** Why it takes none, whatever its room. */
  blockedBy?: 'no_consent';
  change(change: ContentChange): void;
}

export interface IntakeParts {
  /** Takes a temporary image over, and resolves to the `file` by which the content can refer to it. */
  keepPhoto(image: LocalImage): Promise<string>;
  /** Stores that photos have been on their way since this time or, without one, that none are. */
  notePicking?(startedAt?: number): Promise<void>;
}

/** Picks photos and prepares them one at a time. A bad file is skipped, and the others are kept. */
export class PhotoIntake {
  readonly changed = new Emitter();

  private current: IntakeState = { preparing: 0, problem: null };
  private readonly queue = new SerialQueue();
  /** Set from when a picker opens until its last photo is attached. */
  private work: { startedAt: number; jobs: number } | null = null;
  /** What the photos were meant for has been closed. */
  private isCutOff = false;

  constructor(private readonly parts: IntakeParts) {}

  readonly state = (): IntakeState => this.current;

  readonly dismiss = (): void => {
    if (this.current.problem) this.set({ problem: null });
  };

  /** Resolves once the picker has closed, to whether anything was picked. The photos follow. */
  pick(origin: PhotoOrigin, target: PhotoTarget): Promise<boolean> {
    this.dismiss();
    return new Promise(resolve =>
      this.whileNoted(async startedAt => {
        const files = await this.openPicker(origin, target.room, startedAt);
        resolve(files.length > 0);
        await this.takeIn(files, target);
      }),
    );
  }

  /** For files that came without a picker. */
  add(files: PickedFile[], target: PhotoTarget): void {
    this.dismiss();
    const room = target.room - this.current.preparing;
    this.whileNoted(() => this.takeIn(files, { ...target, room }));
  }

  /** Takes in what was on its way when the system ended the app. It does nothing if the app lived on. */
  recover(startedAt: number, target: PhotoTarget): void {
    if (this.work) return;
    this.whileNoted(async () => {
      const files = await recoverPickedPhotos(startedAt).catch(
        () => 'lost' as const,
      );
      if (files === 'lost') this.set({ problem: { kind: 'lost' } });
      else await this.takeIn(files, target);
    }, startedAt);
  }

  private whileNoted(
    job: (startedAt: number) => Promise<void>,
    startedAt = Date.now(),
  ): void {
    const work = (this.work ??= { startedAt, jobs: 0 });
    work.jobs++;
    void (async () => {
      await this.parts.notePicking?.(work.startedAt);
      await job(work.startedAt);
      if (--work.jobs > 0) return;
      this.work = null;
      // The note stays for photos that could not be attached, so that their author is told.
      if (!this.isCutOff) await this.parts.notePicking?.();
    })();
  }

  private async openPicker(
    origin: PhotoOrigin,
    most: number,
    startedAt: number,
  ): Promise<PickedFile[]> {
    try {
      const files = await pickPhotos(origin, most, startedAt);
      if (files !== 'denied') return files;
      this.set({ problem: { kind: 'denied', origin } });
    } catch (cause) {
      logProblem('Picking photos', cause);
      this.set({ problem: { kind: 'failed' } });
    }
    return [];
  }

  private takeIn(files: PickedFile[], target: PhotoTarget): Promise<void> {
    this.set({ preparing: this.current.preparing + files.length });
    return this.queue.run(async () => {
      let { room } = target;
      const skipped: SkippedFile[] = [];
      for (const file of files) {
        const fault =
          target.blockedBy ??
          (room > 0 ? await this.attach(file, target) : 'too_many');
        if (fault) skipped.push({ name: file.name, fault });
        else room--;
        releaseImage(file.uri);
        this.set({ preparing: this.current.preparing - 1 });
      }
      if (skipped.length > 0)
        this.set({ problem: { kind: 'skipped', skipped } });
    });
  }

  private async attach(
    picked: PickedFile,
    { change }: PhotoTarget,
  ): Promise<SkippedFile['fault'] | null> {
    if (this.isCutOff) return 'not_kept';
    const image = await preparePhoto(picked);
    if (typeof image === 'string') return image;
    try {
      const { width, height } = image;
      const file = await this.parts.keepPhoto(image);
      const photo = { file, width, height, isCollage: false, path: null };
      change(content => withPhoto(content, photo));
      return null;
    } catch (error) {
      this.isCutOff = failureCode(error) === 'cancelled';
      return 'not_kept';
    }
  }

  private set(change: Partial<IntakeState>): void {
    this.current = { ...this.current, ...change };
    this.changed.emit();
  }
}
