import { Text } from '~/components/ui';

export function GuidanceNote() {
  return (
    <Text variant='caption' className='px-2 pt-2 text-center'>
      This guide is general guidance, written by an AI model. In season does not mean legal to take:
      check local rules, sizes and closures.
    </Text>
  );
}
