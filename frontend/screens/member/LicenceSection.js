import { View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RoadCard } from '../../components/RoadCard';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { joinLabels } from '../../utils/formatters';
import { IdentityCard } from './IdentityCard';

const STATUS_TONES = { valid: 'success', suspended: 'danger', revoked: 'danger', expired: 'danger' };

/** The status is the server's: a licence can be valid after its printed date, or suspended before it. */
function describeLicence(licence, { t, formatDate, localizeField }) {
  return {
    title: t(`member.licences.kinds.${licence.kind}`),
    licenceClass: localizeField(licence, 'class'),
    expiry: t('member.licences.expiry', { date: formatDate(licence.expiresAt) }),
    status: { label: t(`member.licences.statuses.${licence.status}`), tone: STATUS_TONES[licence.status] },
  };
}

/** @param {{ licences: import('../../services/api-types').components['schemas']['Licence'][] }} props */
export function LicenceSection({ session, licences }) {
  const { t } = useLocale();
  const [firstLicence, ...otherLicences] = licences;
  if (!firstLicence) {
    return (
      <>
        <IdentityCard session={session} />
        <ListCard>
          <ListRow
            icon="id-card-outline"
            title={t('member.licences.empty')}
            subtitle={t('member.licences.emptyDetail')}
            onPress={() => openScreen('Appointments')}
          />
        </ListCard>
      </>
    );
  }
  return (
    <>
      <LicenceCard name={session.name} licence={firstLicence} />
      {otherLicences.map((licence) => (
        <LicenceRow key={licence.kind} licence={licence} />
      ))}
    </>
  );
}

function LicenceCard({ name, licence }) {
  const { title, licenceClass, expiry, status } = describeLicence(licence, useLocale());
  return (
    <RoadCard accessible aria-label={joinLabels(title, status.label, licenceClass, expiry)} className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text variant="small" color="onInverseMuted">
          {title}
        </Text>
        <Pill {...status} />
      </View>
      <View className="w-3/4">
        <Text variant="title" color="onInverse">
          {name}
        </Text>
        <Text variant="small" color="onInverseMuted">
          {licence.licenceNo}
        </Text>
      </View>
      <View className="-mx-5 -mb-5 flex-row flex-wrap justify-between gap-x-4 border-t border-road bg-surfaceInverse px-5 py-3">
        <Text variant="small" weight="bold" color="onInverse" className="shrink">
          {licenceClass}
        </Text>
        <Text variant="small" color="onInverseMuted">
          {expiry}
        </Text>
      </View>
    </RoadCard>
  );
}

function LicenceRow({ licence }) {
  const { title, licenceClass, expiry, status } = describeLicence(licence, useLocale());
  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={`${licenceClass}\n${expiry}`}
        trailing={<Pill {...status} />}
        label={joinLabels(title, status.label, licenceClass, expiry)}
      />
    </ListCard>
  );
}
