import { removeCarer } from '@mendalong/server/dev/people/circle';
import { educationOf, libraryOf, markRecord } from '@mendalong/server/dev/people/reading';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { contentItem, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { addVideoPathway } from '@mendalong/server/dev/testing/videoPathway';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Video from 'react-native-video';
import { gone, press, type } from '../../../dev/testing/actions';
import { newPhone, openApp } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();
const [firstDays] = testPathway.contentItems;

async function patientWithVideo() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ pathwayId: await addVideoPathway(clinic), stageDay: 3 });
  return { clinic, patient };
}

describe('reading', () => {
  async function openArticle(body: string) {
    const contentItems = [contentItem('Your wound', { body })];
    const clinic = await openClinic(server, { pathway: { ...testPathway, contentItems } });
    const patient = await clinic.patient();
    const phone = await openApp(server, patient);
    await press(/Your wound/);
    return { phone, asStaffSeeIt: async () => (await educationOf(clinic.nurse, patient))[0] };
  }

  it('narrows the Library to what is searched for', async () => {
    const clinic = await openClinic(server);
    await openApp(server, await clinic.patient({ stageDay: 5 }));
    await press('Library');

    await type('Search the library', 'WÓUND');

    expect(await screen.findByText('Caring for your wound')).toBeOnTheScreen();
    expect(await gone('Your first days')).toBeNull();
  });

  it('shows headings, lists and emphasis without their Markdown', async () => {
    await openArticle('## Each day\n\n1. Wash **both** hands\n2. Look & <feel>');

    expect(await screen.findByRole('heading', { name: 'Each day' })).toBeOnTheScreen();
    expect(screen.getByText('Wash both hands')).toBeOnTheScreen();
    expect(screen.getByText('Look & <feel>')).toBeOnTheScreen();
  });

  it('opens only safe links', async () => {
    const { phone } = await openArticle(
      '[Leaflet](https://example.test) [Trick](mendalong://join/A)'
    );

    await press('Leaflet');
    fireEvent.press(screen.getByText(/Trick/));

    expect(phone.device.system.openedUrls).toEqual(['https://example.test']);
  });

  it('tells staff that an item was opened', async () => {
    const { asStaffSeeIt } = await openArticle('Keep it dry.');

    await waitFor(async () => expect((await asStaffSeeIt()).status).toBe('opened'));
  });

  it('tells staff that the patient understands', async () => {
    const { asStaffSeeIt } = await openArticle('Keep it dry.');

    await press('I understand');

    await waitFor(async () => expect((await asStaffSeeIt()).status).toBe('understood'));
  });

  it('takes a question after a cold start with no signal, and sends it later', async () => {
    const { phone, asStaffSeeIt } = await openArticle('Keep it dry.');
    await phone.setReception('none');
    phone.relaunch();
    await press('Library');
    await press(/Your wound/);

    await press('I have a question');
    await type(/^Your question/, 'May I shower?');
    await press('Send to my care team');
    await screen.findByText(/^Not sent yet\. It will go/);
    await phone.setReception('good');

    await screen.findByText('Your care team has your question.');
    expect((await asStaffSeeIt()).questions).toMatchObject([{ words: 'May I shower?' }]);
  });

  it('lets staff answer a question from Patient Detail', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await patient.sync(await markRecord(patient, firstDays, 'question', 'May I shower?'));
    await openApp(server, clinic.nurse);

    await press(/Margaret Okafor/);
    await press(/1 question is waiting/);
    await screen.findByText('May I shower?');
    await press('Answer');
    await type(/^Answer for the patient/, 'From day 3.');
    await press('Mark as answered');

    await gone('Has a question');
    const [{ questions }] = await libraryOf(patient);
    expect(questions[0].answer.words).toBe('From day 3.');
  });
});

describe('watching', () => {
  async function openToday() {
    const { patient } = await patientWithVideo();
    const phone = await openApp(server, patient);
    await screen.findByText('Heel slides');
    return { patient, phone };
  }

  async function play() {
    await press('Play video');
    return waitFor(() => screen.UNSAFE_getByType(Video));
  }

  it('gives the player an address that the server accepts', async () => {
    await openToday();
    await press(/Heel slides/);

    const { uri, headers } = (await play()).props.source;

    expect((await server.visitor.withHeaders(headers).get(uri)).status).toBe(200);
  });

  it('shows the caption for the moment that is playing', async () => {
    await openToday();
    await press(/Heel slides/);

    fireEvent(await play(), 'progress', { currentTime: 7 });

    expect(await screen.findByText('Hold for a count of five.')).toBeOnTheScreen();
  });

  it('completes the linked task with "Mark exercise done"', async () => {
    const { patient } = await openToday();
    await press(/Heel slides/);

    await press('Mark exercise done');

    await waitFor(async () => expect((await patient.task('Bend your knee')).state).toBe('done'));
  });

  it("plays a task's downloaded video after a cold start with no signal", async () => {
    const { phone } = await openToday();
    await press(/Heel slides/);
    await press('Download (43 kB)');
    await screen.findByText('On this phone (43 kB)');
    await phone.setReception('none');
    phone.relaunch();

    await press('Bend your knee');

    const [name] = await phone.device.videoFiles.open();
    expect((await play()).props.source).toEqual({ uri: phone.device.videoFiles.uriOf(name) });
  });

  it('shows the written steps of a task whose video is not downloaded', async () => {
    const { phone } = await openToday();
    await screen.findByText('Bend your knee');
    await phone.setReception('none');

    await press('Bend your knee');

    expect(await screen.findByText(/not on your phone/)).toBeOnTheScreen();
    expect(screen.getByText('Slide your heel towards you.')).toBeOnTheScreen();
  });
});

describe('downloads', () => {
  async function phoneOf(member) {
    const phone = await newPhone(server, member);
    const { downloads, session } = await phone.openStores();
    const [{ video }] = await libraryOf(member);
    const { start, remove, keepOnlyVideos } = downloads.getState();
    return {
      phone,
      session,
      download: (fields = {}) => start(member.enrolmentId, { ...video, ...fields }),
      remove: () => remove(member.enrolmentId, video),
      keepOnly: (videos) => keepOnlyVideos(member.enrolmentId, videos),
      status: () => Object.values(downloads.getState().byName)[0]?.status,
      files: phone.device.videoFiles.files,
    };
  }

  const patientsPhone = async () => phoneOf((await patientWithVideo()).patient);

  it.each([
    ['cut short', { bytes: 1_000_000 }],
    ['refused', { fileName: 'unknown.mp4' }],
  ])('keeps nothing of one that is %s', async (_how, fields) => {
    const { download, status, files } = await patientsPhone();

    await download(fields);

    expect([status(), files.size]).toEqual(['failed', 0]);
  });

  it('can be tried again after the signal was lost', async () => {
    const { phone, download, status } = await patientsPhone();
    await phone.setReception('none');
    await download();
    await phone.setReception('good');

    await download();

    expect(status()).toBe('saved');
  });

  it('keeps nothing of a cancelled one, and does not call it failed', async () => {
    const { phone, download, remove, status, files } = await patientsPhone();
    await phone.setReception('stalled');

    await Promise.all([download(), remove()]);

    expect([status(), files.size]).toEqual([undefined, 0]);
  });

  it('sweeps up one that was running when the app was killed', async () => {
    const { phone, download, files } = await patientsPhone();
    await phone.setReception('stalled');
    void download();

    const { downloads } = await phone.openStores();

    expect([downloads.getState().byName, files.size]).toEqual([{}, 0]);
  });

  it.each(['end', 'expire'])('are cleared by the session’s %s', async (ending) => {
    const { session, download, files } = await patientsPhone();
    await download();

    await session.getState()[ending]();

    expect(files.size).toBe(0);
  });

  it('drops a video that has left the library', async () => {
    const { download, keepOnly, files } = await patientsPhone();
    await download();

    await keepOnly([{ fileName: 'replacement.mp4', bytes: 1 }]);

    expect(files.size).toBe(0);
  });

  it("leave a carer's phone when their access ends", async () => {
    const { clinic, patient } = await patientWithVideo();
    const carer = await clinic.carer(patient);
    const { phone, download, files } = await phoneOf(carer);
    await download();
    expect(files.size).toBe(1);

    await removeCarer(patient, carer);
    phone.launch();

    await waitFor(() => expect(files.size).toBe(0));
  });
});
