import { fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/hooks/query/query-client';
import { queryKeys } from '@/hooks/query/query-keys';
import { addDays, getToday } from '@/utils/dates';
import { buildClutch, buildOwnChicken, buildOwnChickenPage } from '../support/breeding-fixtures';
import { server } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildPage } from '../support/fixtures';
import { pressButton, renderApp, typeText } from '../support/render-app';

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Saved');
}

async function deleteRecord(buttonName) {
  await pressButton(buttonName);
  await pressButton('Delete');
  await screen.findByText('Deleted');
}

describe('health records', () => {
  const chicken = buildOwnChicken();
  const record = {
    id: 'record-1',
    chickenId: chicken.id,
    type: 'deworming',
    date: '2026-06-01',
    note: null,
    nextDueDate: '2026-09-01',
    isSuperseded: false,
  };
  const editPath = `/health-records/${record.id}?chickenId=${chicken.id}`;

  async function selectDeworming() {
    await pressButton(/^Type: /);
    fireEvent.press(await screen.findByRole('radio', { name: 'Deworming' }));
  }

  beforeEach(() => {
    server.handleRequest('getChicken', () => chicken);
    server.handleRequest('listHealthRecords', () => buildPage([record]));
  });

  it('selects the chickens of all pages, without the sold ones', async () => {
    server.handleRequest('listOwnChickens', ({ query }) =>
      query.cursor
        ? buildOwnChickenPage([buildOwnChicken(), buildOwnChicken({ flockStatus: 'sold' })])
        : buildOwnChickenPage([chicken], 'page-2'),
    );
    renderApp('/health-records/new');

    await pressButton('Chickens: Choose chickens');
    await pressButton('Select all');

    expect(await screen.findByRole('button', { name: 'Done (2)' })).toBeOnTheScreen();
  });

  it('repeats the clientId after a failed save', async () => {
    server.handleRequest('createHealthRecords', failWith(503, 'service_unavailable'));
    renderApp(`/health-records/new?chickenId=${chicken.id}`);
    await selectDeworming();
    await pressButton('Save');
    await screen.findByText(/unavailable right now/);
    server.handleRequest('createHealthRecords', () => ({ items: [record] }));

    await saveForm();

    const [firstRequest, secondRequest] = server.getRequests('createHealthRecords');
    expect(firstRequest.body).toMatchObject({
      chickenIds: [chicken.id],
      type: 'deworming',
      nextDueDate: null,
    });
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('omits the due date of a superseded record', async () => {
    const oldRecord = {
      ...record,
      id: 'record-0',
      date: '2026-03-01',
      nextDueDate: '2026-05-30',
      isSuperseded: true,
    };
    server.handleRequest('listHealthRecords', () => buildPage([record, oldRecord]));
    renderApp(`/chicken/${chicken.id}`);

    fireEvent.press(await screen.findByRole('tab', { name: 'Health' }));

    expect(await screen.findByText(/^Was due/)).toHaveTextContent('Was due 1 Sep 2026');
  });

  it('opens the due date picker at the first valid date', async () => {
    renderApp('/health-records/new');

    await pressButton(/^Next due date: /);

    expect(await screen.findByLabelText('date picker')).toHaveDisplayValue(addDays(getToday(), 1));
  });

  it('clears the next due date', async () => {
    renderApp(editPath);

    await pressButton('Clear date');
    await saveForm();

    expect(server.getRequests('updateHealthRecord')[0].body).toMatchObject({
      date: record.date,
      nextDueDate: null,
    });
  });

  it('invalidates the reminders after a deletion', async () => {
    const queryKey = [...queryKeys.reminders, 'inactive'];
    renderApp(editPath);
    queryClient.setQueryData(queryKey, []);

    await deleteRecord('Delete record');

    expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
  });
});

describe('clutches', () => {
  const chick = { id: 'chick-1', bandNumber: 'A-01', note: null, chicken: null };
  const clutch = buildClutch({ sire: { kind: 'unnamed' }, chicks: [chick] });

  beforeEach(() => {
    server.handleRequest('getClutch', () => clutch);
    server.handleRequest('updateClutch', () => clutch);
  });

  it.each([
    [13, 'Day 13 of 21', '8 days to go'],
    [21, 'Day 21 of 21', 'Due today'],
    [22, 'Day 21 of 21', '1 day past due'],
  ])('shows the progress %i days after the set date', async (dayCount, expectedDay, expectedRemainder) => {
    server.handleRequest('listClutches', () =>
      buildPage([buildClutch({ setDate: addDays(getToday(), -dayCount) })]),
    );

    renderApp('/clutches');

    expect(await screen.findByText(expectedDay)).toBeOnTheScreen();
    expect(screen.getByText(expectedRemainder)).toBeOnTheScreen();
  });

  it('sends Thai digits as a number and a blank count as null', async () => {
    renderApp(`/clutches/${clutch.id}/results`);

    await typeText('Fertile', ' ๑๐ ');
    await saveForm();

    expect(server.getRequests('updateClutch')[0].body).toEqual({
      fertileCount: 10,
      hatchedCount: null,
      hatchDate: null,
    });
  });

  it('edits a clutch without sending its unchanged parents', async () => {
    renderApp(`/clutches/${clutch.id}/edit`);

    await typeText('Eggs set', '14');
    await saveForm();

    expect(server.getRequests('updateClutch')[0].body).toEqual({
      setDate: clutch.setDate,
      eggCount: 14,
      note: '',
    });
  });

  it('asks before it discards typed text', async () => {
    renderApp('/clutches/new');

    await typeText('Eggs set', '14');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('opens the list after a clutch is deleted', async () => {
    renderApp(`/clutches/${clutch.id}/edit`);

    await deleteRecord('Delete clutch');

    expect(await screen.findByText('No clutches yet')).toBeOnTheScreen();
    expect(server.getRequests('deleteClutch')[0].params.id).toBe(clutch.id);
  });

  it('deletes a chick', async () => {
    renderApp(`/clutches/${clutch.id}`);

    await pressButton('Edit chick A-01');
    await deleteRecord('Delete chick');

    expect(server.getRequests('deleteChick')[0].params.id).toBe(chick.id);
  });
});
