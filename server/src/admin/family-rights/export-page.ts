// The page that a family gets. It needs no network and runs no script.
import type { PhotoConsent } from '@care/contract';

/** The German is model-translated. */
const WORDS = {
  en: {
    empty: 'No messages',
    photo: 'Photo',
    lostPhoto: 'This photo is missing.',
    consent: {
      all: 'Photos may be shown to all families',
      family_only: 'Photos for their own family only',
      none: 'No photos allowed, so this page has none',
      notRecorded: 'Photo consent not recorded',
    },
    since: 'since',
    codeUsed: 'Family code last used',
  },
  de: {
    empty: 'Keine Nachrichten',
    photo: 'Foto',
    lostPhoto: 'Dieses Foto fehlt.',
    consent: {
      all: 'Fotos dürfen alle Familien sehen',
      family_only: 'Fotos nur für die eigene Familie',
      none: 'Keine Fotos erlaubt, daher enthält diese Seite keine',
      notRecorded: 'Foto-Einwilligung nicht erfasst',
    },
    since: 'seit',
    codeUsed: 'Familiencode zuletzt verwendet',
  },
};
export type PageLanguage = keyof typeof WORDS;
export const PAGE_LANGUAGES = Object.keys(WORDS) as PageLanguage[];

export interface ExportedPost {
  authorName: string;
  publishedAt: string;
  text: string;
  /** Relative addresses; null for a photo whose file is lost. */
  photos: (string | null)[];
}

export interface ExportedWall {
  residentName: string;
  settingName: string;
  consent: PhotoConsent | 'notRecorded';
  consentSince: string | null;
  codeUsedAt: string | null;
  posts: ExportedPost[];
}

const STYLE = `
body { font: 1.1rem/1.5 system-ui, sans-serif; max-width: 42rem; margin: 0 auto; padding: 1rem; overflow-wrap: anywhere }
article { border-top: 1px solid #8888; padding: 0.5rem 0 }
h1 { margin-bottom: 0; line-height: 1.2 }
h2 { font-size: 1rem; margin-bottom: 0 }
p { white-space: pre-wrap; margin: 0.5rem 0 }
img { display: block; max-width: 100%; margin: 0.75rem 0; border-radius: 0.5rem }`;

const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

export function exportPage(wall: ExportedWall, language: PageLanguage): string {
  const words = WORDS[language];
  const times = new Intl.DateTimeFormat(language, {
    dateStyle: 'long',
    timeStyle: 'short',
  });
  const time = (stored: string) => times.format(new Date(stored));
  const since = wall.consentSince
    ? `, ${words.since} ${time(wall.consentSince)}`
    : '';
  const codeUse = wall.codeUsedAt
    ? `<p>${words.codeUsed}: ${time(wall.codeUsedAt)}</p>`
    : '';
  const picture = (address: string | null) =>
    address === null
      ? `<p><em>${words.lostPhoto}</em></p>`
      : `<a href="${escaped(address)}"><img src="${escaped(address)}" alt="${words.photo}"></a>`;
  const article = (post: ExportedPost) => `<article>
<h2>${time(post.publishedAt)} · ${escaped(post.authorName)}</h2>
<p dir="auto">${escaped(post.text)}</p>
${post.photos.map(picture).join('\n')}
</article>`;

  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escaped(wall.residentName)}</title>
<style>${STYLE}
</style>
<main>
<h1>${escaped(wall.residentName)}</h1>
<p>${escaped(wall.settingName)}</p>
<p>${words.consent[wall.consent]}${since}</p>
${codeUse}
${wall.posts.map(article).join('\n') || `<p>${words.empty}</p>`}
</main>
</html>
`;
}
