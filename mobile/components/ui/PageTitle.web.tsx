import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsShowing } from '@/hooks/read.hooks';

/** Tells the browser's tab, its history and screen readers what shows, and in which language. */
export function PageTitle({ title }: { title: string }) {
  const { t, i18n } = useTranslation();
  const showing = useIsShowing();
  const { language } = i18n;
  useEffect(() => {
    if (!showing) return;
    document.title = [...new Set([title, t('common.appName')])].join(' · ');
    document.documentElement.lang = language;
  }, [showing, title, language, t]);
  return null;
}
