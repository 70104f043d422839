import { SetupError } from '../config/setup-error';

const PROBLEMS_SHOWN = 20;

/** Collects what is wrong with an input, so that one run reports all of it. */
export class Problems {
  private readonly first: string[] = [];
  private count = 0;

  add(place: string, cause: string): void {
    this.count += 1;
    if (this.count <= PROBLEMS_SHOWN)
      this.first.push(place ? `${place}: ${cause}` : cause);
  }

  refuseIfAny(): void {
    if (this.count === 0) return;
    const hidden = this.count - this.first.length;
    const rest = hidden > 0 ? [`…and ${hidden} more.`] : [];
    throw new SetupError([...this.first, ...rest].join('\n'));
  }
}

/** A value as it appears in a message: in quotes, on one line, and short. */
export function quoted(value: string): string {
  return JSON.stringify(value.length > 60 ? `${value.slice(0, 60)}…` : value);
}
