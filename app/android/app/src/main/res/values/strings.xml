<resources>
    <string name="app_name" translatable="false">Gatefold</string>
    <string name="sos_accessibility_label">Gatefold SOS button</string>
    <string name="sos_accessibility_description">Sends an SOS to your security team when you press Volume Down in the way you chose in Gatefold. The screen must be on; it can be locked. Gatefold uses this service for nothing else and cannot see your screen.</string>
    <string name="sos_status_channel">Your SOS status</string>
    <string name="sos_queued_title">SOS: Not yet delivered</string>
    <string name="sos_queued_text">Gatefold keeps trying. Call for help if you can.</string>
    <string name="sos_delivered_title">SOS: Alert sent</string>
    <string name="sos_delivered_text">Tap to see who is responding.</string>
    <string name="sos_dial_action">Call for help</string>
    <string name="alarm_channel">SOS alerts</string>
    <string name="push_connection_channel">Background connection</string>
    <string name="push_connection_title">Listening for alerts</string>
    <string name="push_connection_text">Gatefold stays on so that alerts reach you.</string>
</resources>
