const mockLoadViro = jest.fn();

jest.mock('@reactvision/react-viro', () => mockLoadViro());

it('does not load Viro when the adapter is imported', () => {
  jest.requireActual('../ar');

  expect(mockLoadViro).not.toHaveBeenCalled();
});
