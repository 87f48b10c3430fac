import { ROUTES } from '../../../constants/routes';
import { TOOL_SECTIONS } from '../../../constants/tools';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function ToolsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.tools')}>
      {TOOL_SECTIONS.flatMap(({ toolIds }) => toolIds).map((toolId) => (
        <Button
          key={toolId}
          title={t(`tools.${toolId}.title`)}
          onPress={() => navigation.navigate(ROUTES[toolId])}
        />
      ))}
    </Screen>
  );
}
