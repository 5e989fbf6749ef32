import CameraSettingsCard from './CameraSettingsCard';
import CreditCard from './CreditCard';
import LibrarySettingsCard from './LibrarySettingsCard';

export default function SettingsCards() {
    return (
        <>
            <CameraSettingsCard />
            <LibrarySettingsCard />
            <CreditCard />
        </>
    );
}
