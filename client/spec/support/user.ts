// A test's eyes and fingers. Each waits for what it needs, and an open sheet covers the screen.
import {configure, fireEvent, screen, waitFor, within} from '@testing-library/react-native';

type TextMatch = string | RegExp;

configure({asyncUtilTimeout: 40_000});

export function inView() {
  const sheet = screen.UNSAFE_queryAllByType('Modal').at(-1);
  return sheet ? within(sheet) : screen;
}

export function allText() {
  return inView()
    .queryAllByText(/./)
    .map(({children}) => children.filter(child => typeof child === 'string').join(''));
}

/** The texts that match, in the order that they are laid out. */
export const textsLike = (pattern: RegExp) => allText().filter(text => pattern.test(text));

/** Text outside a `Text` is an error on a phone, which the test renderer lets pass. */
function bareTextIn(node, parentType = 'View'): string[] {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  if (Array.isArray(node)) return node.flatMap(child => bareTextIn(child, parentType));
  return node ? bareTextIn(node.children, node.type) : [];
}

export async function until<Result>(check: () => Result) {
  const result = await waitFor(check, {
    interval: 15,
    onTimeout: ({message}) =>
      new Error(`${message.split('\n\n<')[0]}\n\nOn the screen: ${allText().join(' | ')}`),
  });
  expect(bareTextIn(screen.toJSON())).toEqual([]);
  return result;
}

function first(found, text: TextMatch) {
  if (found.length === 0) throw new Error(`Nothing on the screen says ${text}`);
  return found[0];
}

export const shows = (text: TextMatch) => inView().queryAllByText(text).length > 0;
export const see = (text: TextMatch) => until(() => first(inView().queryAllByText(text), text));
export const seeNo = (text: TextMatch) => until(() => expect(shows(text)).toBe(false));

export const controls = (name: TextMatch) =>
  inView().queryAllByRole(/^(button|radio|checkbox|tab)$/, {name});

export function control(name: TextMatch) {
  return until(() =>
    first(
      controls(name).filter(({props}) => !props.accessibilityState?.disabled),
      name,
    ),
  );
}

export async function tap(...names: TextMatch[]) {
  for (const name of names) fireEvent.press(await control(name));
}

export const field = (label: string) =>
  until(() =>
    first(
      inView()
        .queryAllByLabelText(label)
        .filter(({type}) => type === 'TextInput'),
      label,
    ),
  );

export async function fill(answers: Record<string, string>) {
  for (const [label, text] of Object.entries(answers)) {
    fireEvent.changeText(await field(label), text);
  }
}

export const valueOf = async (label: string) => (await field(label)).props.value;
