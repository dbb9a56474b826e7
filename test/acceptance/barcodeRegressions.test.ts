import { useColorScheme } from 'react-native';

import { getButton, getHeading } from '../app/queries';
import { renderApp } from '../app/renderApp';
import { rasterizeBarcode, scanBarcode } from '../app/scanBarcode';
import { openBenefit } from '../app/userActions';
import { buildBenefit } from '../builders';

async function openBarcode(code: string) {
  await renderApp([buildBenefit({ title: 'Latte', code })]);
  await openBenefit('Latte');
  return getButton('Show the barcode full screen');
}

describe('in the dark theme', () => {
  beforeAll(() => {
    jest.mocked(useColorScheme).mockReturnValue('dark');
  });
  afterAll(() => {
    jest.mocked(useColorScheme).mockReturnValue('light');
  });

  it('regression: the barcode is black on white', async () => {
    const barcode = await openBarcode('482190357716');

    expect(getHeading('Latte')).toHaveStyle({ color: '#F5F5F5' });
    expect([...new Set(rasterizeBarcode(barcode))]).toEqual([
      '#ffffffff',
      '#000000ff',
    ]);
  });

  it('regression: the barcode has a 10-module quiet zone on each side', async () => {
    const colors = rasterizeBarcode(await openBarcode('482190357716'));

    expect(colors.indexOf('#000000ff')).toBe(10);
    expect(colors.toReversed().indexOf('#000000ff')).toBe(10);
  });

  it('regression: the barcode decodes', async () => {
    const barcode = await openBarcode('482190357716');

    expect(await scanBarcode(barcode)).toEqual([
      { symbology: 'Code128', text: '482190357716' },
    ]);
  });
});

it.each([
  ['leading zeros', '000123456789'],
  ['only zeros', '00000000'],
  ['an odd length', '8801234567893'],
  ['a leading zero and an odd length', '012345678'],
  ['24 digits', '001234567890123456789012'],
])(
  'regression: a number with %s decodes to the identical payload',
  async (_description, code) => {
    const barcode = await openBarcode(code);

    expect(await scanBarcode(barcode)).toEqual([
      { symbology: 'Code128', text: code },
    ]);
  },
);
