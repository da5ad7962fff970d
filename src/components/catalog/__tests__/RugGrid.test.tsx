import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import type { RugCard as RugCardData } from '@/services/api/generatedApi';
import { buildRugCard } from '@/testing/catalogBuilders';
import { renderWithProviders } from '@/testing/render';

import { RugCard } from '../RugCard';
import { RugGrid } from '../RugGrid';

const buildRugs = (rugCount: number) =>
  Array.from({ length: rugCount }, (_, index) =>
    buildRugCard({ id: String(index + 1), name: `Rug ${index + 1}` }),
  );

/** Renders four cards and records the id of each card that renders again afterwards. */
async function renderProfiledGrid() {
  const renderedIds = new Set<string>();
  const rugs = buildRugs(4);
  const renderCard = (rug: RugCardData) => (
    <Profiler id={rug.id} onRender={(id) => renderedIds.add(id)}>
      <RugCard rug={rug} />
    </Profiler>
  );
  const buildGrid = () => <RugGrid rugs={[...rugs]} renderCard={renderCard} />;
  const { rerender } = await renderWithProviders(buildGrid());
  await screen.findByText('Rug 4');
  renderedIds.clear();
  return { renderedIds, renderAgain: () => rerender(buildGrid()) };
}

it('renders only the card whose heart was tapped', async () => {
  const { renderedIds } = await renderProfiledGrid();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Save Rug 2/ })));

  expect([...renderedIds]).toEqual(['2']);
});

it('renders no card when the screen around the grid renders again', async () => {
  const { renderedIds, renderAgain } = await renderProfiledGrid();

  renderAgain();

  expect([...renderedIds]).toEqual([]);
});

it('mounts a bounded number of 1,200 cards', async () => {
  await renderWithProviders(<RugGrid rugs={buildRugs(1200)} />);

  expect((await screen.findAllByTestId('rug-card')).length).toBeLessThan(30);
});

it('opens one Product screen on a double tap', async () => {
  const { navigationRef } = await renderWithProviders(<RugGrid rugs={buildRugs(1)} />);
  const card = await screen.findByRole('button', { name: /^Rug 1,/ });

  fireEvent.press(card);
  fireEvent.press(card);

  expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual(['Home', 'Product']);
});
