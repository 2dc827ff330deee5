import '../../i18n';
