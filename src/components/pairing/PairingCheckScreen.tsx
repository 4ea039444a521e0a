import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/breeding/QueryScreen';
import { Button } from '@/components/core/Button';
import { Screen } from '@/components/core/Screen';
import { ScreenFooter } from '@/components/core/ScreenFooter';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { useChicken } from '@/hooks/chickens/useChicken';
import type { Chicken } from '@/types/api';
import { PairingResult } from './PairingResult';
import { PartnerPicker } from './PartnerPicker';

/** At least one of the two has a known sex, and the other takes the remaining role. */
function assignRoles(chicken: Chicken, partner: Chicken): { sireId: string; damId: string } {
  const isSire = chicken.sex === 'rooster' || partner.sex === 'hen';
  return isSire ? { sireId: chicken.id, damId: partner.id } : { sireId: partner.id, damId: chicken.id };
}

export function PairingCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const { chickenId } = useLocalSearchParams<{ chickenId: string }>();
  const chicken = useChicken(chickenId);
  const [partner, setPartner] = useState<Chicken>();
  const title = t('breeding.pairingCheck');
  if (!chicken.data) return <QueryScreen title={title} query={chicken} />;

  return (
    <Screen background="surface" header={<ScreenHeader title={title} />}>
      {partner ? (
        <>
          <PairingResult {...assignRoles(chicken.data, partner)} />
          <ScreenFooter>
            <Button
              label={t('pairing.changePartner')}
              variant="secondary"
              onPress={() => setPartner(undefined)}
            />
          </ScreenFooter>
        </>
      ) : (
        <PartnerPicker chicken={chicken.data} onSelect={setPartner} />
      )}
    </Screen>
  );
}
