import { createLifecycle } from './lifecycle';

const finding = (severity) => ({ severity, describe: () => severity });

test('a flow that stops, comes back as flow-back and then turns critical sounds again', () => {
  const { advance } = createLifecycle('flowGain');
  const verdicts = [finding('critical'), null, finding('warning'), finding('critical'), finding('critical')];
  expect(verdicts.map((verdict, step) => advance(step * 20_000, verdict)?.type)).toEqual([
    'raised',
    undefined,
    undefined,
    'renewed',
    undefined,
  ]);
});
