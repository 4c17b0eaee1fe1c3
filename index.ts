import 'intl-pluralrules';
import './src/tasks';
import 'expo-router/entry';
