import { SETTING_OPTIONS } from '../../../constants/settings';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { useSetting } from './useSetting';

/** The setting `name` as a section, with the strings under `settings.<name>`. */
export function SegmentedSetting({ name }) {
  const { t } = useTranslation();
  const [value, setValue] = useSetting(name);
  const title = t(`settings.${name}.title`);
  const options = SETTING_OPTIONS[name].map((option) => ({
    value: option,
    label: t(`settings.${name}.${option}`),
  }));
  return (
    <Section title={title}>
      <Card>
        <SegmentedControl label={title} options={options} value={value} onChange={setValue} />
        <Text preset="caption" color="textSecondary">
          {t(`settings.${name}.description`)}
        </Text>
      </Card>
    </Section>
  );
}
