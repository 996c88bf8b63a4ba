import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { NEEDS_CONNECTION } from '@/api/failure';
import { Button } from '@/components/Button';
import { FailureNotice } from '@/components/Notice';
import { Sheet } from '@/components/Overlay';
import { LoadingRows } from '@/components/States';
import { loadAllTexts } from '@/i18n';

import { Terms } from './Terms';

function TermsOnceLoaded() {
  const [texts, setTexts] = useState<'loading' | 'loaded' | 'failed'>('loading');
  useEffect(() => {
    loadAllTexts().then(
      () => setTexts('loaded'),
      () => setTexts('failed'),
    );
  }, []);
  if (texts === 'loading') return <LoadingRows />;
  return texts === 'loaded' ? <Terms /> : <FailureNotice failure={NEEDS_CONNECTION} />;
}

/** Opens the terms for someone who is signed out. At their own address, which app stores link to, they start open. */
export function TermsLink() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(Platform.OS === 'web' && window.location.pathname === '/terms');
  return (
    <>
      <Button kind="text" label={t('terms.title')} onPress={() => setIsOpen(true)} testID="terms-link" />
      {isOpen && (
        <Sheet title={t('terms.title')} onClose={() => setIsOpen(false)}>
          <TermsOnceLoaded />
        </Sheet>
      )}
    </>
  );
}
