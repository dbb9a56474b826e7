import { screen, within } from '@testing-library/react-native';
import { format } from 'date-fns';
import type { TestInstance } from 'test-renderer';

import type { FakeAdapters } from '../fakes/createFakeAdapters';

// "Latte, Maple Coffee, expires today, Until Fri, 8 Jan" and "Latte, Used today"
const ROW_LABEL = /, (Until|Used|Expired) /;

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

/** The titles on Home or Archive, from top to bottom. */
export function getRowTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: ROW_LABEL })
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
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

/** The local fire times of the pending notifications, soonest first. */
export function getNotificationTimes({ notifier }: FakeAdapters): string[] {
  return notifier.pendingNotifications.map(({ fireAt }) =>
    format(fireAt, 'yyyy-MM-dd HH:mm'),
  );
}

export function getNotificationBodies({ notifier }: FakeAdapters): string[] {
  return notifier.pendingNotifications.map(({ body }) => body);
}

/** The titles in SQLite, for every account and status, in alphabetical order. */
export async function readStoredTitles({ database }: FakeAdapters) {
  const rows = await database.execute(
    'SELECT title FROM benefits ORDER BY title',
  );
  return rows.map(row => row.title);
}
