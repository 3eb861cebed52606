import './services/randomIds';
import 'expo-router/entry';
