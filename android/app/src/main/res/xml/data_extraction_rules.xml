<!-- Android 12 and later: no cloud backup; a device-to-device transfer copies the database. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="." />
        <exclude domain="external" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="watch-accuracy.db" />
        <include domain="file" path="watch-accuracy.db-journal" />
    </device-transfer>
</data-extraction-rules>
