import CameraSettingsCard from './CameraSettingsCard';
import CreditSettingsCard from './CreditSettingsCard';
import LibrarySettingsCard from './LibrarySettingsCard';

export default function SettingsCards() {
    return (
        <>
            <CameraSettingsCard />
            <LibrarySettingsCard />
            <CreditSettingsCard />
        </>
    );
}
