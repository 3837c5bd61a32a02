import { decodeCountry, useSiteForecast } from '~/features/forecast';
import { useSelectedMark, type Mark } from '~/features/mark';
import { Disclaimer, SettingsSection } from '~/features/settings';

function MarkDisclaimer({ mark }: { mark: Mark }) {
  const { replies } = useSiteForecast(mark, { dayCount: 1 });
  return <Disclaimer country={decodeCountry(replies)} />;
}

export function DisclaimerSection() {
  const mark = useSelectedMark();
  return (
    <SettingsSection title='Before you go'>
      {mark ? <MarkDisclaimer mark={mark} /> : <Disclaimer country={undefined} />}
    </SettingsSection>
  );
}
