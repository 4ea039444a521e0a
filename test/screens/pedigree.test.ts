import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toPedigreeNode } from '@/components/pedigree/pedigree-nodes';
import {
  buildAncestor,
  buildOwnChicken,
  buildOwnChickenPage,
  buildOwnNode,
  buildPedigree,
} from '../support/breeding-fixtures';
import { server } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildChicken, buildPage, buildUser } from '../support/fixtures';
import { pressButton, renderApp, typeText } from '../support/render-app';

const chicken = buildOwnChicken();
const otherRooster = buildChicken({ name: 'Thong Thae', sex: 'rooster' });

describe('pedigree', () => {
  const ancestor = buildAncestor('Khun Daeng');
  const pedigree = buildPedigree(toPedigreeNode(chicken), {
    sire: buildPedigree(toPedigreeNode(otherRooster), { isPending: true }),
    dam: buildPedigree(
      { kind: 'unnamed' },
      {
        sire: buildPedigree(ancestor, {
          dam: buildPedigree(buildOwnNode({ name: 'Dok Kaeo', flockStatus: 'deceased' })),
        }),
      },
    ),
  });

  beforeEach(() => {
    server.handleRequest('getChicken', () => chicken);
    server.handleRequest('getChickenPedigree', () => pedigree);
    server.handleRequest('setChickenParents', () => pedigree);
  });

  it('labels each kind of node with its relation', async () => {
    renderApp(`/chicken/${chicken.id}`);

    fireEvent.press(await screen.findByRole('tab', { name: 'Pedigree' }));

    expect(await screen.findByLabelText('Sire: Thong Thae, Pending')).toBeEnabled();
    expect(screen.getByLabelText('Sire’s dam: Unknown')).toBeDisabled();
    expect(screen.getByLabelText('Dam: Not shown')).toBeDisabled();
    expect(screen.getByLabelText('Dam’s sire: Khun Daeng, Unverified')).toBeEnabled();
    expect(screen.getByLabelText('Dam’s sire’s sire: Add')).toBeEnabled();
    expect(screen.getByLabelText('Dam’s sire’s dam: Dok Kaeo, Deceased')).toBeEnabled();
  });

  it('keeps an unnamed dam when the sire is removed', async () => {
    renderApp(`/chicken/${chicken.id}/parents`);

    await pressButton('Remove sire');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(server.getRequests('setChickenParents')[0].body).toEqual({ sireId: null });
  });

  it('shows the reason for a refused parent as a toast and at the field', async () => {
    server.handleRequest('listParentCandidates', () => buildPage([buildOwnNode({ name: 'Tawan' })]));
    server.handleRequest(
      'setChickenParents',
      failWith(400, 'pedigree_cycle', { fields: { sireId: 'Cycle' } }),
    );
    renderApp(`/chicken/${chicken.id}/parents`);

    await pressButton('Sire: Thong Thae');
    await pressButton(/Tawan/);
    await pressButton('Save');

    await waitFor(() => expect(screen.getAllByText('A chicken can’t be its own ancestor.')).toHaveLength(2));
    expect(screen.getByLabelText('Sire: Tawan')).toBeOnTheScreen();
  });

  it('renames an ancestor', async () => {
    server.handleRequest('getAncestorPedigree', () => buildPedigree(ancestor));
    renderApp(`/ancestors/${ancestor.id}`);

    await typeText('Name', ' Khun Dam ');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(server.getRequests('updateAncestor')[0].body).toEqual({ name: 'Khun Dam', bandNumber: '' });
  });
});

it('revokes a confirmed parent request after a confirmation', async () => {
  const request = {
    id: 'request-1',
    status: 'confirmed',
    role: 'dam',
    parent: toPedigreeNode(chicken),
    child: { kind: 'unnamed' },
    requester: buildUser(),
    createdAt: '2026-12-01T00:00:00.000Z',
  };
  server.handleRequest('listParentRequests', ({ query }) => {
    const isListed = query.status === 'confirmed' && server.getRequests('deleteParentRequest').length === 0;
    return { ...buildPage(isListed ? [request] : []), pendingCount: 0 };
  });
  renderApp('/parent-requests');
  fireEvent.press(await screen.findByRole('radio', { name: 'Confirmed' }));

  await pressButton('Revoke');
  await screen.findByText('Khamin will be removed from that chicken’s pedigree.');
  fireEvent.press(screen.getAllByRole('button', { name: 'Revoke' }).at(-1));

  expect(await screen.findByText('Nothing confirmed yet')).toBeOnTheScreen();
  expect(server.getRequests('deleteParentRequest')[0].params.id).toBe(request.id);
});

describe('pairing check', () => {
  async function checkPairing(result, subject = otherRooster) {
    server.handleRequest('getChicken', () => subject);
    server.handleRequest('listOwnChickens', ({ query }) =>
      buildOwnChickenPage(query.sex === 'hen' ? [chicken] : []),
    );
    server.handleRequest('checkPairing', () => ({
      inbreedingCoefficient: 0,
      sire: { node: toPedigreeNode(subject), generationsKnown: 2 },
      dam: { node: toPedigreeNode(chicken), generationsKnown: 0 },
      commonAncestors: [],
      commonAncestorCount: 0,
      hasPendingLinks: false,
      ...result,
    }));
    renderApp(`/pairing-check?chickenId=${subject.id}`);
    await pressButton(/Khamin/);
    await screen.findByText('2 generations known');
  }

  it('shows no coefficient without enough records', async () => {
    await checkPairing({ verdict: 'not_enough_records' });

    expect(screen.getByText('Not enough records')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add parents of Khamin' })).toBeOnTheScreen();
    expect(screen.queryByText(/0%|unrelated|No common ancestor/)).toBeNull();
  });

  it('shows the coefficient, its meaning and the common ancestors of a related pair', async () => {
    await checkPairing({
      verdict: 'related',
      inbreedingCoefficient: 0.125,
      commonAncestors: [{ node: buildAncestor('Khun Daeng'), generationsFromSire: 1, generationsFromDam: 1 }],
      commonAncestorCount: 3,
    });

    expect(screen.getByRole('heading', { name: '12.5%' })).toBeOnTheScreen();
    expect(screen.getByText('At least as close as half siblings.')).toBeOnTheScreen();
    expect(screen.getByText('Khun Daeng')).toBeOnTheScreen();
    expect(screen.getByText('and 2 more, further back')).toBeOnTheScreen();
  });

  it('checks a chicken of unknown sex as the sire when the partner is a hen', async () => {
    const subject = buildChicken({ name: 'Noi', sex: 'unknown' });

    await checkPairing({ verdict: 'not_enough_records' }, subject);

    expect(server.getRequests('checkPairing')[0].query).toEqual({ sireId: subject.id, damId: chicken.id });
  });

  it('offers to add a chicken when the user has none of the other sex', async () => {
    server.handleRequest('getChicken', () => otherRooster);

    renderApp(`/pairing-check?chickenId=${otherRooster.id}`);

    expect(await screen.findByText('You have no hen yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a chicken' })).toBeOnTheScreen();
  });
});
