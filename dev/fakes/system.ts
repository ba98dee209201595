import type { Language } from '../../src/lib/language';
import type { Appearance, ThemePreference } from '../../src/services/appearance';
import type { Lifecycle } from '../../src/services/lifecycle';
import type { Linking } from '../../src/services/linking';
import type { Locale } from '../../src/services/locale';
import { ObservableValue } from './ObservableValue';

export class FakeAppearance implements Appearance {
  preference: ThemePreference = 'system';

  setThemePreference(preference: ThemePreference): void {
    this.preference = preference;
  }
}

export class FakeLifecycle implements Lifecycle {
  readonly isInForeground = new ObservableValue(true);
  readonly subscribe = this.isInForeground.subscribe;

  isForeground(): boolean {
    return this.isInForeground.value;
  }
}

export class FakeLinking implements Linking {
  readonly lastOpenedUrl = new ObservableValue<string | null>(null);
  hasHandlerApp = true;

  async openUrl(url: string): Promise<void> {
    if (!this.hasHandlerApp) {
      throw new Error(`No app handles ${url}.`);
    }
    this.lastOpenedUrl.setValue(url);
  }

  openSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}

export class FakeLocale implements Locale {
  readonly language = new ObservableValue<Language>('en');

  getLanguage(): Language {
    return this.language.value;
  }
}
