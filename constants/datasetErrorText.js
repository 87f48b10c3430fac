/** Shown when the dataset fails its checksum, so this text cannot come from the dataset. */
export const DATASET_ERROR_TEXT = {
  en: {
    title: 'Lantha’s data is damaged',
    message: 'The app won’t show values that might be wrong. Update or reinstall Lantha.',
  },
  'zh-Hant': {
    title: 'Lantha 的資料已損毀',
    message: '為避免顯示錯誤的數值，App 無法啟動。請更新或重新安裝 Lantha 以修復。',
  },
  ja: {
    title: 'データが破損しています',
    message:
      '誤った値を表示しないよう、起動を中止しました。Lantha を更新または再インストールしてください。',
  },
  fr: {
    title: 'Les données de Lantha sont endommagées',
    message:
      'L’app n’affiche pas de valeurs qui pourraient être fausses. Mettez à jour ou réinstallez Lantha pour la réparer.',
  },
  de: {
    title: 'Die Daten von Lantha sind beschädigt',
    message:
      'Die App zeigt keine Werte an, die falsch sein könnten. Aktualisiere Lantha oder installiere die App neu.',
  },
  es: {
    title: 'Los datos de Lantha están dañados',
    message:
      'La app no muestra valores que podrían ser erróneos. Actualiza o reinstala Lantha para repararla.',
  },
  ko: {
    title: 'Lantha의 데이터가 손상되었습니다',
    message:
      '잘못된 값을 표시하지 않도록 실행을 중단했습니다. Lantha를 업데이트하거나 다시 설치하세요.',
  },
};
