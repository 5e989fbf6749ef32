import { ScrollView, StyleSheet } from 'react-native';
import { listEditedGroups } from '../../../edits/edit';
import ChoiceChip from '../../ChoiceChip';
import MutedText from '../../MutedText';
import { useEditor } from '../useEditor';

const EXAMPLE_PROMPTS = [
    'warm sunset tones',
    'darken the sky',
    'cool, quiet winter morning',
    'faded film',
    'deep black and white',
];
const FOLLOW_UP_PROMPT = 'a little less';
const EXPLANATIONS = {
    describe: 'You get slider values and masks to review, never new content. A small copy of this photo is sent.',
    imitate: "You get slider values that match the reference's tones and colors. Small copies of both photos are sent.",
};

export default function RequestHints({ kind, onSelectPrompt }) {
    const { photo, edit } = useEditor();
    const isAdjusted = listEditedGroups(edit, photo).some((group) => group !== 'crop');
    const prompts = isAdjusted ? [FOLLOW_UP_PROMPT, ...EXAMPLE_PROMPTS] : EXAMPLE_PROMPTS;
    return (
        <>
            {kind === 'describe' && (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    style={styles.scroller}
                    contentContainerStyle={styles.chips}
                >
                    {prompts.map((prompt) => (
                        <ChoiceChip key={prompt} label={prompt} onPress={() => onSelectPrompt(prompt)} />
                    ))}
                </ScrollView>
            )}
            <MutedText style={styles.explanation}>{EXPLANATIONS[kind]}</MutedText>
        </>
    );
}

const styles = StyleSheet.create({
    scroller: { marginHorizontal: -14 },
    chips: { gap: 8, paddingHorizontal: 14 },
    explanation: { marginVertical: 4 },
});
