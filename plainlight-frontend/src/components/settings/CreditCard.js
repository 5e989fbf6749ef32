import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { palette, sharedStyles } from '../../styles/theme';
import MutedText from '../MutedText';
import SectionCard from '../SectionCard';
import CreditSheet, { CREDIT_FIELDS } from './CreditSheet';
import SettingRow from './SettingRow';
import { useSettings } from './useSettings';

export default function CreditCard() {
    const { settings, changeSettings } = useSettings();
    const [editedFieldName, setEditedFieldName] = useState(null);

    function saveCredit(credit) {
        setEditedFieldName(null);
        changeSettings({ credit: mapValues(credit, (text) => text.trim()) });
    }

    function renderRow({ name, icon, label }) {
        const value = settings.credit[name] || 'Not set';
        return (
            <Pressable
                key={name}
                role="button"
                aria-label={`${label}: ${value}`}
                style={({ pressed }) => pressed && sharedStyles.pressed}
                onPress={() => setEditedFieldName(name)}
            >
                <SettingRow icon={icon} label={label}>
                    <MutedText variant="bodyLarge" numberOfLines={1} style={styles.value}>
                        {value}
                    </MutedText>
                    <Icon source="chevron-right" size={22} color={palette.muted} />
                </SettingRow>
            </Pressable>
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
