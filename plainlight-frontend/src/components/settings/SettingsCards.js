import CameraSettingsCard from './CameraSettingsCard';
import LibrarySettingsCard from './LibrarySettingsCard';

export default function SettingsCards() {
    return (
        <>
            <CameraSettingsCard />
            <LibrarySettingsCard />
        </>
    );
}
