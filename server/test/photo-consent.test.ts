import { RESIDENTS } from './support/fixtures';
import { homeForEachTest, refused } from './support/suite';

const home = homeForEachTest();
const { familyId } = RESIDENTS.anna;
const NOT_ALLOWED = refused('photos_not_allowed');

const setConsent = (photoConsent: string) =>
  home.standIn.changeResident('anna', { photoConsent } as never);

test.each([
  ['all', 201],
  ['family_only', 201],
  ['none', 403],
])('with the consent %s, a personal photo gets %d', async (consent, status) => {
  await setConsent(consent);
  const media = [await home.regular.upload()];
  const post = (fields: object) =>
    home.regular.post('/messages', home.regular.draft(fields));
  expect((await post({ familyId, media })).status).toBe(status);
  expect((await post({ familyId })).status).toBe(201);
  expect((await post({ media })).status).toBe(201);
});

test('once consent is withdrawn, a waiting message goes out only without its photos', async () => {
  const media = [await home.regular.upload(), await home.regular.upload()];
  const draft = home.regular.draft({ familyId, media });
  const { id } = await home.regular.send(draft);
  await setConsent('none');

  expect((await home.regular.post('/messages', draft)).status).toBe(200);
  expect(await home.admin.approve(id)).toMatchObject(NOT_ALLOWED);
  for (const edit of [{ text: 'New' }, { media: media.slice(1) }])
    expect(await home.admin.edit(id, edit)).toMatchObject(NOT_ALLOWED);
  expect((await home.admin.edit(id, { media: [] })).status).toBe(200);
  expect((await home.admin.approve(id)).body.status).toBe('published');
});

test("a deactivated resident's live post can still lose its photos", async () => {
  const media = [await home.admin.upload()];
  const { id } = await home.admin.send({ familyId, media });
  await setConsent('none');
  await home.standIn.setResidentStatus('anna', 'deactivated');
  expect((await home.admin.edit(id, { media: [] })).body.media).toEqual([]);
});
