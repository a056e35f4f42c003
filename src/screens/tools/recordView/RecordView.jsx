import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import BackButton from '../../../components/BackButton';
import Button from '../../../components/Button';
import QueryError from '../../../components/QueryError';
import SavedMarker from '../../../components/SavedMarker';
import Screen from '../../../components/Screen';
import { EDITOR_ROUTES_BY_TABLE } from '../../../constants/routes';
import { useAppearance } from '../../../context/AppearanceContext';
import { findRecord } from '../../../database/records';
import { useQuery } from '../../../hooks/useQuery';
import { selectSavedRecordId } from '../../../store/editorSlice';
import CallButton from '../safety/CallButton';
import RecordDetails from './RecordDetails';

/** Shows the record with the route parameters `table` and `id`, read-only. */
const RecordView = ({ navigation, route }) => {
  const { table, id } = route.params;
  const { isCompact } = useAppearance();
  const { data: record, error, retry } = useQuery(findRecord, { table, id });
  const savedRecordId = useSelector(selectSavedRecordId);
  const hasOpenedEditorRef = useRef(false);
  const isDeleted = record === null || record?.active === false;
  const hasRecord = record !== undefined && !isDeleted;
  const hasCallButton = hasRecord && table === 'emergencyContacts';

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  // "Add a different dose" saves another record than the one that was opened.
  useEffect(() => {
    if (hasOpenedEditorRef.current && savedRecordId) {
      navigation.setParams({ id: savedRecordId });
    }
  }, [savedRecordId, navigation]);

  const handleEdit = () => {
    hasOpenedEditorRef.current = true;
    navigation.navigate(EDITOR_ROUTES_BY_TABLE[table], { id });
  };

  const header = (
    <View className="flex-row justify-between gap-2">
      <BackButton onPress={navigation.goBack} />
      {hasRecord && (
        <Button
          label="Edit"
          icon={isCompact ? undefined : faPen}
          variant="tinted"
          isSmall
          onPress={handleEdit}
        />
      )}
    </View>
  );

  // The padding keeps an inexact press on a tab from dialing.
  const footer = hasCallButton && (
    <View className="pb-4">
      <CallButton contact={record} />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      {error && <QueryError onRetry={retry} />}
      {savedRecordId === id && <SavedMarker id={id} />}
      {hasRecord && (
        <RecordDetails
          table={table}
          record={record}
          hasFooter={hasCallButton}
        />
      )}
    </Screen>
  );
};

export default RecordView;
