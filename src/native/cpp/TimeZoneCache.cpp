#include <React/NativeModuleCore.h>
#include <TilldaySpecsJSI.h>
#include <jsi/hermes-interfaces.h>

#include <memory>
#include <string>
#include <utility>

namespace facebook::react {

/// Implements src/native/specs/NativeTimeZoneCache.ts on both platforms.
class TimeZoneCache : public NativeTimeZoneCacheCxxSpec<TimeZoneCache> {
 public:
  explicit TimeZoneCache(std::shared_ptr<CallInvoker> jsInvoker)
      : NativeTimeZoneCacheCxxSpec(std::move(jsInvoker)) {}

  /// Runs synchronously on the JavaScript thread, as every method of a C++ module does.
  void resetCache(jsi::Runtime& runtime) {
    if (auto* hermesRuntime = jsi::castInterface<facebook::hermes::IHermes>(&runtime)) {
      hermesRuntime->resetTimezoneCache();
    }
  }
};

/// Runs when the OS loads the app's binary, before React Native starts.
__attribute__((constructor)) static void registerTimeZoneCache() {
  registerCxxModuleToGlobalModuleMap(
      std::string(TimeZoneCache::kModuleName), [](std::shared_ptr<CallInvoker> jsInvoker) {
        return std::make_shared<TimeZoneCache>(std::move(jsInvoker));
      });
}

} // namespace facebook::react
