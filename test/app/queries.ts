import { screen, within } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

// "Maple Coffee Latte Until Fri, 8 Jan expires today" and "Latte Used today"
const ROW_NAME = / (Until|Used|Expired) /;

export function queryAllByType(type: string, root = screen.container) {
  return root.queryAll(element => element.type === type);
}

export function queryModal(): TestInstance | undefined {
  return queryAllByType('Modal').at(-1);
}

/** Queries what receives touches: an open dialog or sheet, or else the focused screen. */
export function getTopLayer() {
  return within(queryModal() ?? screen.container);
}

export function getButton(name: string | RegExp) {
  return getTopLayer().getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return getTopLayer().queryByRole('button', { name });
}

export function getHeading(name: string) {
  return getTopLayer().getByRole('heading', { name });
}

export function getField(label: string | RegExp) {
  return getTopLayer().getByLabelText(label);
}

export function getCheckedLabels(): string[] {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(checkbox => checkbox.props.accessibilityLabel);
}

function getRows(): TestInstance[] {
  return screen.queryAllByRole('button', { name: ROW_NAME });
}

/** The title is the last text of a row that has a line limit. */
function getRowTitle(row: TestInstance): string {
  const limitedTexts = row.queryAll(element => element.props.numberOfLines > 0);
  return limitedTexts.at(-1)!.children.join('');
}

/** The titles on Home or Archive, from top to bottom. */
export function getRowTitles(): string[] {
  return getRows().map(getRowTitle);
}

export function getRow(title: string): TestInstance {
  const row = getRows().find(candidate => getRowTitle(candidate) === title);
  if (!row) {
    throw new Error(`No row has the title "${title}"`);
  }
  return row;
}

/** The date shown in Confirm's expiry field, or its placeholder. */
export function getExpiryValue(): string {
  return within(getButton(/^Expiry date/))
    .getByText(/\d{4}$|^Choose/)
    .children.join('');
}

/** The labels that have a "Please check" tag beside them. */
export function getTaggedFieldLabels(): string[] {
  return screen.queryAllByText('Please check').map(tagText => {
    const [label] = queryAllByType('Text', tagText.parent!.parent!);
    return label.children.join('').split(' · ')[0];
  });
}

export function getImageUri(container: TestInstance): string {
  return queryAllByType('Image', container)[0].props.source.uri;
}
