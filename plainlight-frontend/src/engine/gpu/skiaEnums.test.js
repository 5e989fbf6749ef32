import * as skiaTypes from '@shopify/react-native-skia/lib/commonjs/skia/types';
import * as skiaEnums from './skiaEnums';

test("the enum values equal Skia's", () => {
    expect({ ...skiaTypes }).toMatchObject({ ...skiaEnums });
});
