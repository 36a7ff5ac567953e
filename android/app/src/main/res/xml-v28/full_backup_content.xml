<!-- Android 9 to 11: no cloud backup; a device-to-device transfer copies the database. -->
<full-backup-content>
    <include domain="file" path="watch-accuracy.db" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="watch-accuracy.db-journal" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
