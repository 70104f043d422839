// Only a browser takes new releases by itself. A phone app is updated through its store.

export function takeNewReleasesWhen(_isSafe: () => boolean): () => void {
  return () => {};
}

export function considerNewRelease(): void {}
