import { en, es, registerTranslation } from 'react-native-paper-dates';

registerTranslation('en', en);
registerTranslation('es', es);
