import { useTranslation } from 'react-i18next';
import { shortCount } from './videos.model';

export function useCountText(): (count: number) => string {
  const { t } = useTranslation();
  return (count) => {
    const { value, unit } = shortCount(count);
    return unit ? t(`videos.${unit}`, { value }) : String(value);
  };
}
