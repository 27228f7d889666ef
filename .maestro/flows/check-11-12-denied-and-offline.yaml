# Not yet run on a phone.
appId: app.prayerroutine
---
- setAirplaneMode: enabled
- launchApp:
    clearState: true
    permissions:
      notifications: deny
- runFlow:
    file: ../onboard.yaml
    env:
      STRICTNESS: Firm
- assertVisible: Notifications are off
- tapOn: Pray now
- tapOn: Start
- extendedWaitUntil:
    visible: Time is up
    timeout: 70000
- tapOn: Amen
- tapOn:
    id: journal-text
- inputText: Written offline
- tapOn: Save
- tapOn: Journal
- assertVisible: .*Written offline
- setAirplaneMode: disabled
