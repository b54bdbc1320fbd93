import {ChangeSet, Text} from '@codemirror/state';
import fc from 'fast-check';
import {computeTextChanges} from './computeTextChanges';

const createText = source => Text.of(source.split('\n'));
const sourceArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b', '😀', '😁', '\n'),
});

test('the changes turn the old text into the new text', () =>
  fc.assert(
    fc.asyncProperty(
      sourceArbitrary,
      sourceArbitrary,
      async (oldSource, newSource) => {
        const oldText = createText(oldSource);

        const changes = await computeTextChanges(
          oldText,
          createText(newSource),
        );

        expect(
          ChangeSet.of(changes, oldText.length).apply(oldText).toString(),
        ).toBe(newSource);
      },
    ),
    {seed: 1, numRuns: 300},
  ));

test('lines between two changes are untouched', async () => {
  const changes = await computeTextChanges(
    createText('a1\nb\nc1'),
    createText('a2\nb\nc2'),
  );

  expect(changes).toEqual([
    {from: 1, to: 2, insert: '2'},
    {from: 6, to: 7, insert: '2'},
  ]);
});
