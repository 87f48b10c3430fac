import { useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { useActions, useAppStore } from '../../store/useAppStore';

/** The star. It alone subscribes to the favourites, so that a press renders nothing else. */
export function FavouriteButton({ z, color }) {
  const { t } = useTranslation();
  const { addFavourite, removeFavourite } = useActions();
  const isFavourite = useAppStore((state) => state.favourites.some((record) => record.z === z));
  const [announcement, setAnnouncement] = useState(null);
  useAnnouncement(announcement);

  function handlePress() {
    if (isFavourite) removeFavourite(z);
    else addFavourite(z);
    setAnnouncement(t(isFavourite ? 'detail.favourite.removed' : 'detail.favourite.added'));
  }

  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={color}
      label={t(isFavourite ? 'detail.favourite.remove' : 'detail.favourite.add')}
      onPress={handlePress}
    />
  );
}
