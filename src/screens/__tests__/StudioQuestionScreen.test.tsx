import { act, fireEvent, screen } from '@testing-library/react-native';

import { floorMeasured } from '@/store/floorMeasurementSlice';
import { selectStudioDraft, studioAnswered, type StudioDraft } from '@/store/studioSlice';
import { pressButton } from '@/testing/interactions';
import { buildCatalogIndex, buildIndexRugs } from '@/testing/matchingBuilders';
import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';
import { renderApp } from '@/testing/renderApp';
import { waitForStoredText } from '@/testing/storage';
import type { StudioQuestion } from '@/utils/studioQuestions';

import { StudioQuestionScreen } from '../StudioQuestionScreen';

function renderQuestion(question: StudioQuestion, draft: StudioDraft = {}) {
  return renderScreen('StudioQuestion', StudioQuestionScreen, {
    params: { question },
    actions: [studioAnswered(draft)],
  });
}

async function enterFloor(width: string, length: string) {
  const widthInput = await screen.findByLabelText('Width');
  await act(async () => fireEvent.changeText(widthInput, width));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Length'), length));
}

async function chooseOption(name: string | RegExp, buttonName = 'Continue') {
  await pressButton(name, 'radio');
  await pressButton(buttonName);
}

beforeEach(() => {
  mockApi.onGet('/catalog/index').reply(200, buildCatalogIndex(buildIndexRugs(25)));
});

it('acceptance 7: a 300 × 400 cm floor gets up to 20 scored matches within 240 × 340 cm', async () => {
  await renderApp({ url: 'kargha://studio' });
  await pressButton('Start');
  await chooseOption('Living room');
  await pressButton('cm', 'radio');
  await enterFloor('300', '400');
  await pressButton('Continue');
  await chooseOption(/^Low traffic/);
  await chooseOption('Oriental');

  await chooseOption('Blue', 'Show my matches');

  expect(await screen.findByText('20 rugs, best fit first')).toBeOnTheScreen();
  for (const match of screen.getAllByRole('button', { name: /Fit score/ })) {
    expect(match).toHaveAccessibleName(
      /240 × 300 cm, \$1,090, Fit score (100|\d\d?) out of 100, Brings in the blue .+\.$/,
    );
  }
});

it('asks for a choice before it continues', async () => {
  await renderQuestion('traffic');

  await pressButton('Continue');

  expect(await screen.findByText('Choose one to continue.')).toBeOnTheScreen();
});

it('stores a choice for the next launch', async () => {
  await renderQuestion('room');

  await pressButton('Nursery', 'radio');

  expect(await waitForStoredText('studio', 'nursery')).toContain('roomType');
});

it('asks again when the remembered style has left the catalog', async () => {
  await renderQuestion('style', { style: 'discontinued' });
  await screen.findByText('Oriental');

  await pressButton('Continue');

  expect(await screen.findByText('Choose one to continue.')).toBeOnTheScreen();
});

describe('floor', () => {
  it.each([
    ['bedroom', /^We leave 12 inches clear on every side/],
    ['hallway', /^We leave 6 inches clear around a runner/],
  ] as const)('states the clearance of a %s', async (roomType, expectedHint) => {
    await renderQuestion('floor', { roomType });

    expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
  });

  it('shows what fits while the shopper types', async () => {
    await renderQuestion('floor');

    await enterFloor('10 ft', '13');

    expect(screen.getByText('Fits up to 8′ × 11′')).toBeOnTheScreen();
  });

  it('names the valid range beside text that is not a length', async () => {
    await renderQuestion('floor');
    await enterFloor('wide', '13');

    await pressButton('Continue');

    expect(await screen.findByText('Enter 1′8″ to 98′5″')).toBeOnTheScreen();
  });

  it.each([
    ['10', '305 cm'],
    ['400', '400'],
  ])('shows %j as %j after a change from feet to centimeters', async (text, expectedText) => {
    await renderQuestion('floor');
    await enterFloor(text, '');

    await pressButton('cm', 'radio');

    expect(screen.getByLabelText('Width')).toHaveDisplayValue(expectedText);
  });

  it('fills both sides from the camera', async () => {
    const { store } = await renderQuestion('floor');

    await act(async () => void store.dispatch(floorMeasured({ widthCm: 320, lengthCm: 396 })));

    expect(screen.getByLabelText('Width')).toHaveDisplayValue('10′6″');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('13′');
  });

  it('keeps what was typed after going back', async () => {
    const { store } = await renderQuestion('room', { roomType: 'office' });
    await pressButton('Continue');
    await enterFloor('3,2 m', '');

    await pressButton('Back');

    expect(selectStudioDraft(store.getState())).toEqual({ roomType: 'office', floorWidthCm: 320 });
  });
});
