import { fireEvent, screen } from '@testing-library/react-native';

import { buildRug, buildVariant } from '@/testing/catalogBuilders';
import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { RugComparisonScreen } from '../RugComparisonScreen';

const renderComparison = () =>
  renderScreen('RugComparison', RugComparisonScreen, { params: { rugIds: ['1', '2'] } });

beforeEach(() => {
  mockApi.onGet('/rugs/1').reply(200, buildRug());
});

describe('RugComparisonScreen', () => {
  it('prices every rug at the chosen size', async () => {
    mockApi.onGet('/rugs/2').reply(200, buildRug({ id: '2', name: 'Monsoon' }));
    await renderComparison();

    fireEvent.press(await screen.findByRole('radio', { name: '8′ × 10′' }));

    expect(screen.getAllByText('$1,090')).toHaveLength(2);
  });

  it('gives the lead time of a size that is made to order', async () => {
    mockApi.onGet('/rugs/2').reply(200, buildRug({ id: '2', name: 'Monsoon' }));
    await renderComparison();

    fireEvent.press(await screen.findByRole('radio', { name: '8′ × 10′' }));

    expect(screen.getAllByText('About 10 weeks')).toHaveLength(2);
  });

  it('names the closest size of a rug that lacks the chosen one', async () => {
    const variants = [buildVariant({ id: '21', widthCm: 180, lengthCm: 180 })];
    mockApi.onGet('/rugs/2').reply(200, buildRug({ id: '2', shape: 'round', variants }));
    await renderComparison();

    fireEvent.press(await screen.findByRole('radio', { name: '8′ × 10′' }));

    expect(screen.getByText('Closest size: 6′ round')).toBeOnTheScreen();
  });

  it('says so when a retired rug leaves too few', async () => {
    mockApi.onGet('/rugs/2').reply(200, buildRug({ id: '2', active: false, variants: [] }));
    await renderComparison();

    expect(await screen.findByText('Not enough to compare')).toBeOnTheScreen();
  });

  it('loads the missing rug on Retry', async () => {
    mockApi.onGet('/rugs/2').networkErrorOnce();
    mockApi.onGet('/rugs/2').reply(200, buildRug({ id: '2', name: 'Monsoon' }));
    await renderComparison();

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Monsoon')).toBeOnTheScreen();
  });
});
