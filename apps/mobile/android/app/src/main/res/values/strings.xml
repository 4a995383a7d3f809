<resources>
  <string name="app_name" translatable="false">Mendalong</string>
  <string name="health_privacy_title">How Mendalong uses your health data</string>
  <string name="health_privacy_body">If you allow it, Mendalong reads your steps, sleep, heart rate, blood pressure, weight, glucose, temperature and oxygen from Health Connect while the app is open. It reads only the days of your care, and writes nothing there.\n\nThe readings go, encrypted, to your care provider and become part of your record. Your care team can see them, and so can the family and carers whom you invite. They are not sold or used for advertising.\n\nYou can stop at any time, under Account, Devices, or in Health Connect. To have your data erased, choose Request data deletion under Account.</string>
  <string name="health_privacy_policy">Read the privacy policy</string>
  <string name="health_privacy_close">Close</string>
</resources>
