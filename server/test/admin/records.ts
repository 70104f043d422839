// Fictional records, as `import` takes them.
import { PASSWORD } from '../support/fixtures';
import { newOperator } from './operator';

export const ADMIN = {
  id: 'ada',
  email: 'ada@example.org',
  displayName: 'Ada Example',
  memberships: [{ settingId: 'maple', role: 'admin', active: true }],
};

export const ANNA = {
  id: 'anna',
  settingId: 'maple',
  firstName: 'Anna',
  lastName: 'Müller',
  room: '2',
  birthDate: '1938-03-01',
  status: 'active',
  familyCode: 'ANNA2345',
  familyId: 'family-anna',
};

export const ANNAS_FAMILY = {
  id: 'family-anna',
  residentId: 'anna',
  memberNames: ['Paul Müller'],
};

export const OLD_MESSAGE = {
  id: '3d0f6c1a-8b52-0e7d-1914-5c2e7f90b6d3',
  settingId: 'maple',
  authorId: 'ada',
  authorName: 'Ada Example',
  kind: 'all',
  text: 'News from the earlier system',
  media: [],
  status: 'published',
  createdAt: '2024-05-01T10:00:00.000Z',
  submittedAt: '2024-05-01T10:00:00.000Z',
  publishedAt: '2024-05-01T10:00:00.000Z',
};

/** Two settings; in Maple, one administrator and one resident. */
export async function operatorOfMaple() {
  const operator = await newOperator();
  await operator.import({
    settings: [
      { id: 'maple', name: 'Maple Example House' },
      { id: 'willow', name: 'Willow Example House' },
    ],
    users: [{ ...ADMIN, password: PASSWORD }],
    residents: [ANNA],
    families: [ANNAS_FAMILY],
  });
  return operator;
}
