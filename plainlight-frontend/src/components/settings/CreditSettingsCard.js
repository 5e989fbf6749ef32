import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MutedText from '../MutedText';
import SectionCard from '../SectionCard';
import CreditSheet, { CREDIT_FIELDS } from './CreditSheet';
import SettingButton from './SettingButton';
import { useSettings } from './useSettings';

export default function CreditSettingsCard() {
    const { settings, changeSettings } = useSettings();
    const [editedFieldName, setEditedFieldName] = useState(null);

    function saveCredit(credit) {
        setEditedFieldName(null);
        changeSettings({ credit: mapValues(credit, (text) => text.trim()) });
    }

    function renderRow({ name, icon, label }) {
        const value = settings.credit[name] || 'Not set';
        return (
            <SettingButton
                key={name}
                icon={icon}
                label={label}
                accessibilityLabel={`${label}: ${value}`}
                onPress={() => setEditedFieldName(name)}
            >
                <MutedText variant="bodyLarge" numberOfLines={1} style={styles.value}>
                    {value}
                </MutedText>
            </SettingButton>
        );
    }

    return (
        <SectionCard title="Your credit">
            <View>{CREDIT_FIELDS.map(renderRow)}</View>
            <MutedText>Written into the file when you share or save a photo that you took with Plainlight.</MutedText>
            {editedFieldName && (
                <CreditSheet
                    credit={settings.credit}
                    focusedFieldName={editedFieldName}
                    onSubmit={saveCredit}
                    onDismiss={() => setEditedFieldName(null)}
                />
            )}
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    value: { maxWidth: '45%' },
});
